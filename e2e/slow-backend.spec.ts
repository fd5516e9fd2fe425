import { newDriver as newAccount } from "../server/testing/api-client";
import { button, fillSignIn, installSignedIn } from "./signed-in/account-steps";
import { expect, test } from "./support";

const TIMEOUT_MS = 10_000;

/** Leaves matching calls unanswered, until the returned function is called. */
async function stall({ context }, calls) {
  let isStalled = true;
  await context.route(calls, (route) => isStalled || route.continue());
  return () => void (isStalled = false);
}

test("a silent backend gives Try again after 10 s, and holds up nothing else", async ({
  driver,
  page,
  newDriver,
  backend,
}) => {
  const visitor = await newDriver();
  const { credentials } = await newAccount(backend.url);
  const answerVisitor = await stall(visitor, /\/auth\//);
  const answerDriver = await stall(driver, /\/(subscriptions|maps\/BR\/changes|places\/search)/);
  await visitor.open("/sign-in");
  await installSignedIn(driver);

  const startMs = Date.now();
  await fillSignIn(visitor.page, credentials);
  const signInFailed = button(visitor.page, "Try again")
    .waitFor()
    .then(() => Date.now());

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Apply daily changes/ }).click();
  await page.getByRole("tab", { name: "Store" }).click();
  const traffic = page.getByTestId("product-traffic");
  await button(traffic, "Buy").click();
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByTestId("search-bar").click();
  await page.getByRole("textbox", { name: "Search" }).fill("rua xv de novembro");
  await expect(page.getByTestId("search-result").first()).toContainText("XV de Novembro");
  await page.goBack();

  expect((await signInFailed) - startMs).toBeGreaterThanOrEqual(TIMEOUT_MS);
  answerVisitor();
  await button(visitor.page, "Try again").click();
  await expect(visitor.page.getByRole("textbox", { name: "E-mail" })).toBeHidden();

  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(button(page, "Try again")).toBeVisible();
  await page.getByRole("tab", { name: "Store" }).click();
  await expect(traffic).toContainText(/Pending.*The server did not answer.*Try again/);
  answerDriver();
  await expect(traffic).toContainText("Active");
});
