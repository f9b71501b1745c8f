import { adaptVideoQuality, INITIAL_QUALITY_STATE, type VideoQuality } from '@tuition/core/live';
import { sumBy } from 'es-toolkit';
import { FeedSubscription } from './FeedSubscription';
import type { MediaContext } from './PeerLink';
import { selectFeaturedParticipant, selectIsAudioOnly, type RoomState } from './roomState';

function selectQuality(state: RoomState, feedId: string): VideoQuality {
  if (selectIsAudioOnly(state)) return 'off';
  return selectFeaturedParticipant(state)?.feedId === feedId ? state.sustainableQuality : 'low';
}

/** Keeps one subscription to each feed in the room, at the quality that its tile and the connection allow. */
export class FeedSubscriber {
  private readonly subscriptionsByFeedId = new Map<string, FeedSubscription>();
  private qualityState = INITIAL_QUALITY_STATE;

  constructor(private readonly context: MediaContext) {}

  /** Call it when the connection, the room's feeds or the user's choices have changed. */
  reconcileSubscriptions(): void {
    const state = this.context.store.getState();
    const others = state.isConnected && state.view ? state.view.others : [];
    const feedIds = others.flatMap(({ feedId }) => feedId ?? []);
    for (const [feedId, subscription] of this.subscriptionsByFeedId) {
      if (feedIds.includes(feedId)) continue;
      subscription.close();
      this.subscriptionsByFeedId.delete(feedId);
    }
    for (const feedId of feedIds) {
      const quality = selectQuality(state, feedId);
      const subscription = this.subscriptionsByFeedId.get(feedId);
      if (subscription) subscription.setQuality(quality);
      else this.subscriptionsByFeedId.set(feedId, new FeedSubscription(this.context, feedId, quality));
    }
  }

  /** The media server does not choose a layer by the viewer's bandwidth, so the viewer does. */
  async adaptQuality(): Promise<void> {
    const samples = await Promise.all(
      [...this.subscriptionsByFeedId.values()].map((subscription) => subscription.sampleReception()),
    );
    this.qualityState = adaptVideoQuality(this.qualityState, {
      receivedCount: sumBy(samples, (sample) => sample.receivedCount),
      lostCount: sumBy(samples, (sample) => sample.lostCount),
    });
    if (this.qualityState.quality === this.context.store.getState().sustainableQuality) return;
    this.context.store.setState({ sustainableQuality: this.qualityState.quality });
    this.reconcileSubscriptions();
  }

  handleMediaLoss(feedId: string): void {
    this.subscriptionsByFeedId.get(feedId)?.handleMediaLoss();
  }
}
