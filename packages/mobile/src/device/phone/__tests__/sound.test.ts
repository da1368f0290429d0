import { grant, runOn } from './nativeMocks';
import Speech from '@mhpdev/react-native-speech';
import { EventEmitter } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createSound } from 'react-native-nitro-sound';
import { toneFileName, TONES } from '../../sound';
import { createAnnouncements } from '../sound/announcements';
import { createSpeaker } from '../sound/speaker';
import { createVoiceNotes } from '../sound/voiceNotes';

const APP = `${__dirname}/../../../..`;
const NOTE = 'file:///note.m4a';
const VEHICLE = '/app/tone_vehicle.wav';
const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
const onError = jest.fn();

let sound, audio, begun, player, finishSound;

const settle = () => jest.advanceTimersByTimeAsync(0);

async function letFinish() {
  await settle();
  finishSound();
  await settle();
}

function fakeSpeechEngine() {
  const events = new EventEmitter();
  for (const name of ['onFinish', 'onStopped', 'onError'])
    Speech[name].mockImplementation(hear => {
      events.on(name, hear);
      return { remove: () => events.off(name, hear) };
    });
  Speech.getAvailableVoices.mockImplementation(async prefix =>
    ['en-AU', 'en-GB', 'en-US', 'de-AT', 'de-DE']
      .filter(tag => tag.startsWith(prefix))
      .map(language => ({ language }))
  );
  Speech.speak.mockImplementation(async text => {
    begun.push(text);
    finishSound = () => events.emit('onFinish', { id: text });
    return text;
  });
  Speech.stop.mockImplementation(async () =>
    events.emit('onStopped', { id: begun.at(-1) })
  );
}

function fakePlayer() {
  player = {
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: hear => (player.report = hear),
    addPlaybackEndListener: hear => (finishSound = hear),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    startPlayer: async uri => {
      if (uri.includes('missing')) throw new Error('No such file');
      begun.push(uri);
    },
    seekToPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    startRecorder: async path => `file://${path}`,
    stopRecorder: async () => 'stopped',
  };
  return player;
}

beforeEach(() => {
  jest.useFakeTimers();
  begun = [];
  fakeSpeechEngine();
  createSound.mockImplementation(fakePlayer);
  const speaker = createSpeaker(onError);
  sound = createAnnouncements(speaker);
  audio = createVoiceNotes(speaker);
});
afterEach(() => jest.useRealTimers());

describe('speech', () => {
  test('resolves when the sentence is over', async () => {
    const result = sound.speak('Turn left', 'en');
    await letFinish();
    expect(await result).toBe('played');
  });

  test('waits for the sentence before it', async () => {
    sound.speak('Turn left', 'en');
    sound.speak('Café ahead', 'en');
    await settle();
    expect(begun).toEqual(['Turn left']);
    await letFinish();
    expect(begun).toEqual(['Turn left', 'Café ahead']);
  });

  test.each([
    ['ios', 0.5],
    ['android', 1],
  ])('on %s is at normal speed over ducked music', async (platform, rate) => {
    runOn(platform);
    sound.speak('Turn left', 'en');
    await settle();
    expect(Speech.speak.mock.lastCall[1]).toMatchObject({
      rate,
      ducking: true,
    });
  });

  test.each([
    ['en', 'en-US'],
    ['de', 'de-DE'],
  ])('in %s on an American phone is in %s', async (language, accent) => {
    sound.speak('Hallo', language);
    await settle();
    expect(Speech.speak.mock.lastCall[1].language).toBe(accent);
  });

  test('says when the language has no voice', async () => {
    expect(await sound.hasVoice('nl')).toBe(false);
    expect(await sound.speak('Linksaf', 'nl')).toBe('noVoice');
  });

  test('that never ends fails, and lets the next one speak', async () => {
    const result = sound.speak('Turn left', 'en');
    sound.speak('Café ahead', 'en');
    await jest.advanceTimersByTimeAsync(8000);
    expect(await result).toBe('failed');
    expect(begun).toEqual(['Turn left', 'Café ahead']);
  });

  test('can be stopped while tones play on', async () => {
    sound.speak('Turn left', 'en');
    sound.speak('Café ahead', 'en');
    sound.playTone('turn');
    await settle();
    sound.stopSpeaking();
    await settle();
    expect(begun).toEqual(['Turn left', '/app/tone_turn.wav']);
  });
});

describe('a vehicle’s tone', () => {
  beforeEach(async () => {
    sound.speak('Turn left', 'en');
    await settle();
    sound.playTone('vehicle');
    await letFinish();
  });

  test('cuts into a sentence, which then starts again', () => {
    expect(begun).toEqual(['Turn left', VEHICLE, 'Turn left']);
  });

  test('does not cut into the same sentence twice', async () => {
    sound.playTone('vehicle');
    await settle();
    expect(begun.at(-1)).toBe('Turn left');
  });
});

describe('a voice note', () => {
  test('ends when a second one is played', async () => {
    await audio.play(NOTE, listener);
    await audio.play('file:///two.m4a', { ...listener, onEnd: jest.fn() });
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  test('gives way to speech, and goes on from where it was', async () => {
    await audio.play(NOTE, listener);
    player.report({ currentPosition: 4000 });
    sound.speak('Turn left', 'en');
    await letFinish();
    expect(begun).toEqual([NOTE, 'Turn left', NOTE]);
    expect(player.seekToPlayer).toHaveBeenCalledWith(4000);
  });

  test('that cannot be played rejects', async () => {
    await expect(audio.play('file:///missing.m4a', listener)).rejects.toThrow();
  });
});

describe('the microphone', () => {
  test('records nothing when refused', async () => {
    expect(await audio.record()).toBe('refused');
  });

  test('keeps the speaker quiet until it is closed', async () => {
    grant('MICROPHONE');
    const recording = await audio.record();
    await sound.speak('Turn left', 'en');
    await recording.finish();
    sound.speak('Café ahead', 'en');
    await settle();
    expect(begun).toEqual(['Café ahead']);
  });
});

test.each(TONES)('the %s tone is in both native projects', tone => {
  const file = `${toneFileName(tone)}.wav`;
  expect(existsSync(`${APP}/android/app/src/main/res/raw/${file}`)).toBe(true);
  expect(existsSync(`${APP}/ios/Softpedal/Tones/${file}`)).toBe(true);
  expect(
    readFileSync(`${APP}/ios/Softpedal.xcodeproj/project.pbxproj`, 'utf8')
  ).toContain(`${file} in Resources */,`);
});
