import { isAxiosError } from "axios";
import type { FailureAnswer, ApiErrorCode } from "@/types/api";

/** Undefined when the backend did not answer. */
export function failureStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function failureCode(error: unknown): ApiErrorCode | undefined {
  return isAxiosError<Partial<FailureAnswer> | null>(error) ? error.response?.data?.error?.code : undefined;
}
