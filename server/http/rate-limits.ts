import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "./api-error";

/** Counted by each instance. Limits by address are generous, because mobile carriers put many phones behind one. */
export const RATE_LIMITS = {
  callsPerAccount: { points: 3_000, duration: 60 },
  placeSearchesPerAddress: { points: 6_000, duration: 60 },
  passwordChecksPerAddress: { points: 600, duration: 60 },
  /** A right password starts these two again. The first lets no stranger lock a driver out from one address. */
  guessesPerAccountAndAddress: { points: 10, duration: 15 * 60 },
  guessesPerAccount: { points: 100, duration: 60 * 60 },
  receiptsPerAccount: { points: 120, duration: 60 * 60 },
  reportsPerAccount: { points: 100, duration: 60 * 60 },
};

type LimitName = keyof typeof RATE_LIMITS;

export function createRateLimits() {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [name, new RateLimiterMemory(limit)]),
  ) as Record<LimitName, RateLimiterMemory>;

  async function spend(name: LimitName, key: string, statusCode = 429): Promise<void> {
    await limiters[name].consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      const waitS = Math.ceil(msBeforeNext / 1000);
      throw new ApiError(statusCode, "tooManyRequests", `too many requests; try again in ${waitS} s`, waitS);
    });
  }

  async function guardPassword<Result>(account: string, address: string, check: () => Promise<Result>) {
    const pair = `${account} ${address}`;
    await spend("passwordChecksPerAddress", address);
    await spend("guessesPerAccountAndAddress", pair);
    await spend("guessesPerAccount", account);
    const result = await check();
    await limiters.guessesPerAccountAndAddress.delete(pair);
    await limiters.guessesPerAccount.delete(account);
    return result;
  }

  return { spend, guardPassword };
}
