import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse";

export function apiClient(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(url + path, {
      method,
      body: body === undefined || typeof body === "string" ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }
  return {
    token,
    get: (path: string, headers?: object) => call("GET", path, undefined, headers),
    post: (path: string, body?: unknown, headers?: object) => call("POST", path, body, headers),
  };
}

export function standInReceipt(product: string, purchasedAt = new Date()) {
  return { store: "standIn", product, transactionId: randomUUID(), purchasedAt: purchasedAt.toISOString() };
}

/** A new account, with a running subscription to each product given. */
export async function newDriver(url: string, ...products: string[]) {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const { body } = await apiClient(url).post("/auth/sign-up", credentials);
  const client = apiClient(url, body.token);
  for (const product of products)
    await client.post("/subscriptions/verify", { receipt: standInReceipt(product) });
  return { ...client, credentials, id: body.user.id };
}
