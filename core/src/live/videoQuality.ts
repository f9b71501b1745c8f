/** In ascending order of bitrate. `off` is audio only, and the others are the three simulcast layers. */
export const VIDEO_QUALITIES = ['off', 'low', 'medium', 'high'] as const;
export type VideoQuality = (typeof VIDEO_QUALITIES)[number];

const WEAK_LOSS_RATIO = 0.08;
const CLEAN_LOSS_RATIO = 0.02;
const MIN_LOST_PACKETS = 3;
const MIN_PROBE_SAMPLES = 4;
const MAX_PROBE_SAMPLES = 32;

/** The packets of one sampling interval, over all subscriptions. */
export interface ReceptionSample {
  receivedCount: number;
  lostCount: number;
}

export interface QualityState {
  quality: VideoQuality;
  cleanSampleCount: number;
  /** The clean samples in a row that are needed before the next higher quality is tried. */
  requiredSampleCount: number;
  /** True from a step up until that quality has held for `MIN_PROBE_SAMPLES`. */
  isProbing: boolean;
}

export const INITIAL_QUALITY_STATE: QualityState = {
  quality: 'high',
  cleanSampleCount: 0,
  requiredSampleCount: MIN_PROBE_SAMPLES,
  isProbing: false,
};

function shiftQuality(quality: VideoQuality, offset: 1 | -1): VideoQuality {
  return VIDEO_QUALITIES[VIDEO_QUALITIES.indexOf(quality) + offset] ?? quality;
}

/**
 * Steps down one quality on packet loss, and up one after a run of clean samples. A step up that fails
 * doubles the run needed for the next, so a link at its limit does not flap.
 */
export function adaptVideoQuality(
  state: QualityState,
  { receivedCount, lostCount }: ReceptionSample,
): QualityState {
  if (receivedCount + lostCount === 0) return state;
  const lossRatio = lostCount / (receivedCount + lostCount);
  if (lossRatio >= WEAK_LOSS_RATIO && lostCount >= MIN_LOST_PACKETS) {
    return {
      quality: shiftQuality(state.quality, -1),
      cleanSampleCount: 0,
      requiredSampleCount: Math.min(state.requiredSampleCount * (state.isProbing ? 2 : 1), MAX_PROBE_SAMPLES),
      isProbing: false,
    };
  }
  if (lossRatio > CLEAN_LOSS_RATIO) return { ...state, cleanSampleCount: 0 };

  const cleanSampleCount = state.cleanSampleCount + 1;
  const requiredSampleCount = state.isProbing ? MIN_PROBE_SAMPLES : state.requiredSampleCount;
  if (cleanSampleCount < requiredSampleCount) return { ...state, cleanSampleCount };
  if (state.quality === 'high') return INITIAL_QUALITY_STATE;
  return {
    quality: shiftQuality(state.quality, 1),
    cleanSampleCount: 0,
    requiredSampleCount,
    isProbing: true,
  };
}
