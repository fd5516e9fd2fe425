import { afterEach, describe, expect, it, vi } from "vitest";
import { ANDROID_VOICES, startFakePhone } from "./testing/fake-phone";

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe("ducking", () => {
  it("lowers other audio before a prompt and releases it afterwards, with timers stopped", async () => {
    const { phone, voice, endUtterance } = await startFakePhone();
    vi.useFakeTimers({ toFake: ["setTimeout", "setInterval"] });
    await voice.say("Vire à direita.", "pt-BR");
    expect(phone.isDucked).toBe(true);
    await endUtterance();
    expect(phone.log).toEqual(["duck", "speak Vire à direita.", "release"]);
  });

  it("keeps the music low until the last queued prompt ends", async () => {
    const { phone, voice, endUtterance } = await startFakePhone();
    await Promise.all([voice.say("um", "pt-BR"), voice.say("dois", "pt-BR")]);
    await endUtterance();
    expect(phone.isDucked).toBe(true);
    await endUtterance();
    expect(phone.isDucked).toBe(false);
  });

  it("does not let the music up between a prompt and the one that interrupts it", async () => {
    const { phone, voice, settle } = await startFakePhone();
    await voice.say("um", "pt-BR");
    await voice.say("dois", "pt-BR", { interrupt: true });
    await settle();
    expect(phone.log).toEqual(["duck", "speak um", "stop", "duck", "speak dois"]);
  });

  it("releases after a stop, although queued prompts never report their end", async () => {
    const { phone, voice, settle } = await startFakePhone();
    await Promise.all([voice.say("um", "pt-BR"), voice.say("dois", "pt-BR")]);
    voice.stop();
    await settle();
    expect(phone).toMatchObject({ isDucked: false, queue: [] });
  });

  it("drops a prompt that is stopped before it reaches the engine", async () => {
    const { phone, voice, settle } = await startFakePhone();
    void voice.say("um", "pt-BR");
    voice.stop();
    await settle();
    expect(phone.log).not.toContain("speak um");
    expect(phone.isDucked).toBe(false);
  });

  it("releases when the engine fails", async () => {
    const { phone, voice, endUtterance } = await startFakePhone();
    await voice.say("um", "pt-BR");
    await endUtterance("onError");
    expect(phone.isDucked).toBe(false);
  });

  it("forgets a prompt that the engine never reported on, so that the next one releases the music", async () => {
    const { phone, voice, endUtterance } = await startFakePhone();
    vi.useFakeTimers({ toFake: ["Date"] });
    await voice.say("um", "pt-BR");
    phone.queue.length = 0;
    vi.setSystemTime(Date.now() + 60_000);
    await voice.say("dois", "pt-BR");
    await endUtterance();
    expect(phone.isDucked).toBe(false);
  });

  it("gives the native side a limit, for an engine that never reports back", async () => {
    const { phone, voice } = await startFakePhone();
    await voice.say("Em 300 metros, vire à direita na Rua Augusta.", "pt-BR");
    expect(phone.duckLimitS).toBeGreaterThan(5);
    expect(phone.duckLimitS).toBeLessThan(15);
  });
});

describe("a call", () => {
  it("gets no sound and no ducking, and prompts return after it", async () => {
    const { phone, voice } = await startFakePhone();
    phone.isInCall = true;
    await voice.say("um", "pt-BR");
    expect(voice.isInCall()).toBe(true);
    expect(phone.log).not.toContain("duck");
    phone.isInCall = false;
    await voice.say("dois", "pt-BR");
    expect(phone.queue.map(({ text }) => text)).toEqual(["dois"]);
  });

  it("cuts a prompt short at its next word", async () => {
    const { phone, voice, settle } = await startFakePhone();
    await voice.say("Vire à direita.", "pt-BR");
    phone.isInCall = true;
    phone.queue[0].onBoundary();
    await settle();
    expect(phone).toMatchObject({ isDucked: false, queue: [] });
  });
});

describe("the choice of voice", () => {
  it("is a Brazilian voice that works offline, named by its id", async () => {
    const { phone, voice } = await startFakePhone();
    await voice.say("um", "pt-BR");
    await voice.say("one", "en");
    expect(phone.queue).toMatchObject([
      { voice: "pt-br-x-afs-local", language: "pt" },
      { voice: "en-us-x-sfg-local", language: "en" },
    ]);
  });

  it("passes over Apple's novelty voices", async () => {
    const voices = ["com.apple.eloquence.pt-BR.Grandpa", "com.apple.voice.compact.pt-BR.Luciana"].map(
      (identifier) => ({ identifier, language: "pt-BR", quality: "Default" }),
    );
    const { phone, voice } = await startFakePhone({ os: "ios", voices });
    await voice.say("um", "pt-BR");
    expect(phone.queue).toMatchObject([{ voice: voices[1].identifier, language: "pt-BR" }]);
  });

  it("reports a missing voice, still speaks, and finds one installed later", async () => {
    const { phone, voice } = await startFakePhone({ voices: [ANDROID_VOICES[0], ANDROID_VOICES[2]] });
    expect(await voice.hasVoiceFor("pt-BR")).toBe(false);
    await voice.say("um", "pt-BR");
    expect(phone.queue).toMatchObject([{ text: "um", voice: undefined }]);
    phone.voices = ANDROID_VOICES;
    expect(await voice.hasVoiceFor("pt-BR")).toBe(true);
  });
});

describe("without the local module", () => {
  it("ducks through expo-audio on iOS", async () => {
    const { phone, voice, setAudioModeAsync, endUtterance } = await startFakePhone({
      os: "ios",
      hasModule: false,
    });
    await voice.say("um", "pt-BR");
    await endUtterance();
    expect(phone.log).toEqual(["duck", "speak um", "release"]);
    expect(setAudioModeAsync.mock.calls).toEqual([
      [{ interruptionMode: "duckOthers", playsInSilentMode: true, shouldPlayInBackground: true }],
    ]);
  });

  it("stays silent while iOS refuses the audio session, and recovers", async () => {
    const { phone, voice } = await startFakePhone({ os: "ios", hasModule: false });
    vi.spyOn(console, "warn").mockImplementation(() => {});
    phone.refusesAudio = true;
    await voice.say("um", "pt-BR");
    phone.refusesAudio = false;
    await voice.say("dois", "pt-BR");
    expect(phone.queue.map(({ text }) => text)).toEqual(["dois"]);
  });

  it("still speaks on Android", async () => {
    const { phone, voice, isExternalGps, excludeFromBackup } = await startFakePhone({ hasModule: false });
    await voice.say("um", "pt-BR");
    excludeFromBackup("file:///maps");
    expect(phone.log).toEqual(["speak um"]);
    expect([voice.isInCall(), isExternalGps()]).toEqual([false, false]);
  });
});

it("asks the module about accessories and backups on iOS", async () => {
  const { nativeModule, isExternalGps, excludeFromBackup } = await startFakePhone({ os: "ios" });
  excludeFromBackup("file:///maps");
  expect(nativeModule.excludeFromBackup).toHaveBeenCalledWith("file:///maps");
  expect(isExternalGps()).toBe(true);
});
