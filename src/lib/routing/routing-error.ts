export type RoutingErrorCode = "badCoordinates" | "startFarFromRoad" | "destinationFarFromRoad" | "noRoute";

export class RoutingError extends Error {
  constructor(
    readonly code: RoutingErrorCode,
    message: string,
  ) {
    super(message);
  }
}
