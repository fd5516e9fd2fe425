import type { Page } from "@playwright/test";
import { heicPhoto, jpegPhoto } from "../src/lib/links/testing/photo-files";
import { button, expect, test } from "./support";

const XV_362 = { lat: -25.43082, lon: -49.27031 };

const destinationName = (page: Page) => page.getByTestId("destination-name");

async function importPhoto(page: Page, name: string, buffer: Buffer): Promise<void> {
  const choosing = page.waitForEvent("filechooser");
  await button(page, /Photo/).click();
  await (await choosing).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

test("check 7: a photo without a location says so, and one with a location opens it", async ({
  driver,
  page,
}) => {
  await driver.install({ path: "/search" });
  await button(page, /Import from/).click();
  await importPhoto(page, "plain.jpg", jpegPhoto());
  await expect(page.getByText("This photo has no location")).toBeVisible();

  await importPhoto(page, "IMG_0001.HEIC", heicPhoto(XV_362));
  await expect(destinationName(page)).toHaveText("Rua XV de Novembro, 362");
  await expect(page.getByText("-25.43082, -49.27031")).toBeVisible();
});

test("check 11: saving Home and deleting it returns the list to its empty state", async ({
  driver,
  page,
}) => {
  await driver.install({ path: "/saved" });
  await expect(page.getByText("No saved places yet")).toBeVisible();
  await button(page, "Find a place").click();
  await page.getByRole("textbox", { name: "Search" }).fill("shopping estacao");
  await page.getByTestId("search-result").first().click();
  await button(page, "Save").click();
  await page.getByRole("radio", { name: "Home" }).click();
  await button(page, "Save").last().click();
  await expect(button(page, "Saved")).toBeVisible();

  await button(page, "Back").last().click();
  await button(page, "Back").last().click();
  await expect(page.getByTestId("saved-place")).toContainText(/Home.*Shopping Estação/);
  await button(page, "Rename Home").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Flat");
  await button(page, "Save").click();

  await driver.open("/saved");
  await button(page, "Delete Flat").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No saved places yet")).toBeVisible();
});

test("search works offline, says which group is missing, and leads to a route", async ({ driver, page }) => {
  await driver.install({ path: "/search" });
  await driver.goOffline();
  const field = page.getByRole("textbox", { name: "Search" });
  const firstResult = page.getByTestId("search-result").first();
  await field.pressSequentially("r. quinze de nov");
  await expect(firstResult).toContainText("Rua XV de Novembro");
  await expect(page.getByText(/Online places are missing/)).toBeVisible();
  await field.fill('zzqx" OR *');
  await expect(page.getByText("Nothing found")).toBeVisible();

  await field.fill("rua xv de novembro 371");
  await expect(firstResult).toContainText(/Rua XV de Novembro, 371.*Approximate/);
  await firstResult.click();
  await expect(page.getByText(/this number is not on the map/)).toBeVisible();
  await button(page, "Drive").click();
  await expect(page.getByTestId("route-distance")).toContainText("km");
});

test("pasted text gives a place, a field to correct it, or the reason why not", async ({ driver, page }) => {
  await driver.install({ path: "/import-paste" });
  async function paste(text: string): Promise<void> {
    await page.getByRole("textbox", { name: "Link or text" }).fill(text);
    await button(page, "Find the place").click();
  }

  await paste("https://maps.apple.com/?ll=-25.43082,-49.27031&q=Bar%20%26%20Caf%C3%A9%20100%25");
  await expect(destinationName(page)).toHaveText("Bar & Café 100%");
  await page.goBack();
  await paste("Oi! Me encontra na Rua XV de Novembro, 362 às 19h, tá?");
  await expect(destinationName(page)).toHaveText("Rua XV de Novembro, 362");
  await page.goBack();
  await paste("https://maps.app.goo.gl/AbCd123");
  await expect(page.getByText("This short link needs the network")).toBeVisible();
  await page.goBack();

  await paste("Rua XV de Outubro, 362");
  await expect(page.getByText("Address not found")).toBeVisible();
  await page.getByRole("textbox", { name: "Address" }).fill("Rua XV de Novembro, 362");
  await button(page, "Search again").click();
  await expect(destinationName(page)).toHaveText("Rua XV de Novembro, 362");
});

test("a link opens Destination detail from a cold start, offline, and can be shared on", async ({
  driver,
  page,
}) => {
  await driver.install({ path: "/saved" });
  await driver.context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await driver.goOffline();
  await driver.open(`/destination?text=${encodeURIComponent("geo:0,0?q=Rua+XV+de+Novembro%2C+362")}`);
  await expect(destinationName(page)).toHaveText("Rua XV de Novembro, 362");
  await expect(page.getByText("Link or text")).toBeVisible();
  await button(page, "Share").click();
  await expect(page.getByText("Copied to the clipboard")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    "mlat=-25.430820&mlon=-49.270310",
  );
  await button(page, "Back").click();
  await expect(page.getByTestId("search-bar")).toBeVisible();
});

test("a contact's address that is not on the map can be corrected", async ({ driver, page }) => {
  await page.addInitScript(`navigator.contacts = {
    select: async () => [{ name: ["Ana"], address: [{ addressLine: ["Rua Marechal Deodora, 630"], city: "Curitiba" }] }],
  }`);
  await driver.install({ path: "/import" });
  await button(page, /Contacts/).click();
  await button(page, /Ana/).click();
  await expect(page.getByText("Address not found")).toBeVisible();
  await button(page, /Rua Marechal Deodoro, 630/).click();
  await expect(destinationName(page)).toHaveText("Ana");
  await expect(page.getByText("Rua Marechal Deodoro, 630 - Centro, Curitiba - PR")).toBeVisible();
});

test("with no map, search is disabled and says what to do", async ({ driver, page }) => {
  await driver.open("/search");
  await expect(page.getByText("Download the Brazil map to start")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Search" })).not.toBeEditable();
});
