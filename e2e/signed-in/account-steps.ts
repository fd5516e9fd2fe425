import { apiClient, newDriver as newAccount } from "../../server/testing/api-client";
import { turnbyturn } from "../../server/testing/serve-process";
import { expect } from "../support";

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const operate = async ({ dataDir }, ...args) =>
  JSON.parse(await turnbyturn([...args, "--data", dataDir, "--json"]));
export const bearerOf = async ({ page, serverUrl }) =>
  apiClient(serverUrl, await page.evaluate(() => localStorage["turnbyturn.token"]));

export async function fillSignIn(page, { email, password }, action = "Sign in") {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, action).last().click();
}

/** A new account on an installed app, left on the map. */
export async function installSignedIn(driver, options, ...products) {
  const account = await newAccount(driver.serverUrl, ...products);
  await driver.install({ ...options, path: "/sign-in" });
  await fillSignIn(driver.page, account.credentials);
  await expect(driver.page.getByTestId("search-bar")).toBeVisible();
  return account;
}
