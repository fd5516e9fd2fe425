import type { IncomingHttpHeaders } from "node:http";

/** A server on loopback is still open to the world if a proxy or tunnel forwards to it. */
export function isPrivateRequest(
  listeningAddress: string,
  headers: IncomingHttpHeaders,
  trustedProxies?: string,
): boolean {
  const isForwarded =
    trustedProxies ?? headers["x-forwarded-for"] ?? headers["x-real-ip"] ?? headers.forwarded;
  return !isForwarded && /^(127\.|::1$)/.test(listeningAddress);
}
