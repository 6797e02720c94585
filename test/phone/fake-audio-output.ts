/** The `<Audio>` element and AudioContext of react-native-audio-api. */
import { existsSync } from 'node:fs';
import type { Ref } from 'react';
import { useEffect, useImperativeHandle } from 'react';
import type { AudioProps } from 'react-native-audio-api';
import type { PhonePlatform } from '../../src/native/phone-platform';

/** The duration of every file that the fake opens. */
export const TRACK_DURATION_MS = 60_000;
const SEEK_QUEUE_CAPACITY = 16;

function createSourceNode() {
  return {
    isPlaying: false,
    hasStarted: false,
    queuedSeekCount: 0,
    seconds: 0,
    rate: 1,
  };
}

export function createFakeAudioOutput(platform: PhonePlatform) {
  let node = createSourceNode();
  let mountedProps: AudioProps | null = null;
  const contexts: AudioContext[] = [];

  class AudioContext {
    state = 'suspended';

    constructor() {
      contexts.push(this);
    }

    async resume() {
      this.state = 'running';
    }

    async suspend() {
      this.state = 'suspended';
    }
  }

  const handle = {
    play() {
      node.isPlaying = true;
      node.hasStarted = true;
    },
    pause() {
      node.isPlaying = false;
    },
    seekToTime(seconds: number) {
      node.seconds = seconds;
      node.queuedSeekCount += node.hasStarted ? 0 : 1;
      mountedProps.onPositionChange(seconds);
    },
    setPlaybackRate(rate: number) {
      node.rate = rate;
    },
  };

  function openSource({ source, onLoad, onError }: AudioProps): void {
    const isBundledAsset =
      platform === 'android' && !source.startsWith('file://');
    node = createSourceNode();
    if (!isBundledAsset && existsSync(source.replace('file://', ''))) {
      onLoad();
    } else {
      onError(new Error(`Cannot open source=${source}`));
    }
  }

  function Audio(props: AudioProps & { ref: Ref<object> }): null {
    useImperativeHandle(props.ref, () => handle);
    useEffect(() => {
      mountedProps = props;
      openSource(props);
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return null;
  }

  function advanceClock(elapsedMs: number): void {
    const isRendering =
      node.isPlaying && mountedProps?.context.state === 'running';
    if (!isRendering || node.queuedSeekCount >= SEEK_QUEUE_CAPACITY) {
      return;
    }
    node.seconds += (elapsedMs / 1000) * node.rate;
    if (node.seconds * 1000 < TRACK_DURATION_MS) {
      mountedProps.onPositionChange(node.seconds);
    } else {
      // The library replaces an ended node, which fires `onLoad` again.
      mountedProps.onEnded();
      openSource(mountedProps);
    }
  }

  return { Audio, AudioContext, contexts, advanceClock };
}
