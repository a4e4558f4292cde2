import { setImmediate } from 'node:timers/promises';

import { createAudioPlayer } from 'expo-audio';

import { createExpoScanSounds } from './expoScanSounds';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(() => mockPlayer), setAudioModeAsync: jest.fn() }));

async function playSoundTwice() {
  const scanSounds = createExpoScanSounds();
  scanSounds.playSound('success');
  scanSounds.playSound('success');
  await setImmediate();
}

describe('createExpoScanSounds', () => {
  afterEach(() => jest.clearAllMocks());

  it('rewinds the sound each time that it plays', async () => {
    await playSoundTwice();

    expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
    expect(mockPlayer.play).toHaveBeenCalledTimes(2);
  });

  it('creates one player per outcome', async () => {
    await playSoundTwice();

    expect(createAudioPlayer).toHaveBeenCalledTimes(3);
  });

  it('plays the next sound after one that fails', async () => {
    mockPlayer.seekTo.mockRejectedValueOnce(new Error('Audio session interrupted'));

    await playSoundTwice();

    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  });
});
