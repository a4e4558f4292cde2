import type { ScanOutcome } from '../../domain/scan';

export interface ScanSounds {
  playSound: (outcome: ScanOutcome) => void;
}
