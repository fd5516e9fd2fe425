import { expect, extractPackage, startBackend, test } from "./support";

test("settings persist, and the language changes at once", async ({ driver, page }) => {
  await driver.install({ path: "/settings" });
  for (const name of ["Voice guidance", "Spoken street names", "Avoid tolls", "Avoid unpaved roads"]) {
    await page.getByRole("switch", { name }).click();
  }
  await page.getByRole("radio", { name: "Miles" }).click();
  await page.getByRole("radio", { name: "Português" }).click();
  await expect(page.getByRole("tab", { name: "Ajustes" })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("switch", { checked: true })).toHaveText([
    "Evitar pedágios",
    "Evitar estradas de terra",
  ]);
  await expect(page.getByRole("radio", { checked: true })).toHaveText(["Milhas", "Português"]);
});

test("a failed save is shown, and can be tried again", async ({ driver, page }) => {
  await driver.install({ path: "/settings" });
  await page.evaluate(
    "window.setItem = Storage.prototype.setItem; Storage.prototype.setItem = () => { throw new Error('full') }; 0",
  );
  await page.getByRole("switch", { name: "Avoid tolls" }).click();
  await expect(page.getByRole("alert")).toContainText("could not be saved");
  await page.evaluate("Storage.prototype.setItem = window.setItem; 0");
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("alert")).toBeHidden();
  await page.reload();
  await expect(page.getByRole("switch", { name: "Avoid tolls" })).toBeChecked();
});

test("an update is found, downloaded and swapped in, and the old map is removed", async ({
  backend,
  newDriver,
}) => {
  const nextMap = await extractPackage("santa-maria");
  let server = await startBackend(backend.mapFile);
  try {
    const driver = await newDriver({}, server);
    const { page } = driver;
    await driver.install({ path: "/settings" });
    await page.getByText("Check for update").click();
    await expect(page.getByText("The map is up to date.")).toBeVisible();

    await server.stop();
    server = await startBackend(nextMap, ["--port", new URL(server.url).port]);
    await page.getByText("Check for update").click();
    await page.getByText("Update available").click();
    await page.getByRole("button", { name: "Download", exact: true }).click();
    await page.getByRole("button", { name: "Continue" }).click();
    await expect(page.getByText(/^Santa Maria.* · /)).toBeVisible();
    const countMaps = `navigator.storage.getDirectory().then((root) => root.getDirectoryHandle("maps"))
      .then((maps) => Array.fromAsync(maps.keys())).then((names) => names.length)`;
    await expect.poll(() => page.evaluate(countMaps)).toBe(1);
  } finally {
    await server.stop();
  }
});
