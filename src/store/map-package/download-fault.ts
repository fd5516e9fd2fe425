export type FaultCode = "connection" | "server" | "checksum" | "storage" | "needsNewerApp" | "unreadable";

export class DownloadFault extends Error {
  constructor(
    readonly code: FaultCode,
    cause?: unknown,
  ) {
    super(`map download fault: ${code}`, { cause });
  }
}

/** For `.catch`: gives a code to an error that has none yet. */
export function failAs(code: FaultCode): (error: unknown) => never {
  return (error) => {
    throw error instanceof DownloadFault ? error : new DownloadFault(code, error);
  };
}
