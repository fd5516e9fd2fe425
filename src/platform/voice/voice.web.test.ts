import { afterEach, expect, it, vi } from "vitest";

async function startBrowser(voices, onLine = true) {
  const synthesis = { getVoices: () => voices, speak: vi.fn(), cancel: vi.fn() };
  vi.stubGlobal("speechSynthesis", synthesis);
  vi.stubGlobal("navigator", { onLine });
  vi.stubGlobal(
    "SpeechSynthesisUtterance",
    class {
      constructor(public text) {}
    },
  );
  vi.resetModules();
  return { synthesis, ...(await import("./voice.web")) };
}

afterEach(() => vi.unstubAllGlobals());

it("speaks in a browser that lists no voices", async () => {
  const { synthesis, voice } = await startBrowser([]);
  await voice.say("Vire à direita.", "pt-BR", { interrupt: true });
  expect(synthesis.cancel).toHaveBeenCalledBefore(synthesis.speak);
  expect(synthesis.speak.mock.calls).toMatchObject([[{ text: "Vire à direita.", lang: "pt-BR" }]]);
  expect(await voice.hasVoiceFor("pt-BR")).toBe(true);
});

it("does not count on a hosted voice while offline", async () => {
  const voices = [
    { lang: "pt-BR", localService: false, default: false },
    { lang: "en_GB", localService: true, default: true },
  ];
  const { synthesis, voice } = await startBrowser(voices, false);
  await voice.say("Turn right.", "en");
  expect(synthesis.speak.mock.calls[0][0].voice).toBe(voices[1]);
  expect(await voice.hasVoiceFor("pt-BR")).toBe(false);
});
