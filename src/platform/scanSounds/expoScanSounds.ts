import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioPlayerOptions } from 'expo-audio';

import duplicateSound from '../../../assets/sounds/duplicate.wav';
import failureSound from '../../../assets/sounds/failure.wav';
import successSound from '../../../assets/sounds/success.wav';
import type { ScanOutcome } from '../../domain/scan';
import type { ScanSounds } from './types';

type Players = Record<ScanOutcome, AudioPlayer>;

// By default iOS deactivates the audio session after each sound, and activating it again delays the next one.
const PLAYER_OPTIONS: AudioPlayerOptions = { keepAudioSessionActive: true };

async function createPlayers(): Promise<Players> {
  // The scanner has its own sound switch, and a scan must not pause the user's music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return {
    success: createAudioPlayer(successSound, PLAYER_OPTIONS),
    duplicate: createAudioPlayer(duplicateSound, PLAYER_OPTIONS),
    failure: createAudioPlayer(failureSound, PLAYER_OPTIONS),
  };
}

/** The players are created at the first sound and reused until the app exits. */
export function createExpoScanSounds(): ScanSounds {
  let playersPromise: Promise<Players> | null = null;

  async function restartPlayer(outcome: ScanOutcome): Promise<void> {
    playersPromise ??= createPlayers();
    const player = (await playersPromise)[outcome];
    await player.seekTo(0);
    player.play();
  }

  return {
    playSound(outcome) {
      // Audio is unavailable during a phone call, which must not fail the scan.
      restartPlayer(outcome).catch(() => undefined);
    },
  };
}
