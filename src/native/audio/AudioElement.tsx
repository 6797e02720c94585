/** Gives non-React code access to `<Audio>`, the library's only streaming player. */
import type { ComponentType, RefObject } from 'react';
import { createRef, useEffect } from 'react';
import type * as AudioApi from 'react-native-audio-api';
import { createStore, useStore } from 'zustand';

export interface AudioElementListener {
  onPositionChange(seconds: number): void;
  onEnded(): void;
  /** The element is gone. It restarts at position 0 if `Host` mounts again. */
  onHostUnmount(): void;
}

export interface LoadedAudio {
  context: AudioApi.AudioContext;
  handle: RefObject<AudioApi.AudioTagHandle | null>;
}

export interface AudioElement {
  Host: ComponentType;
  /** Resolves once `Host` has rendered the element and opened `path`. */
  loadSource(
    path: string,
    listener: AudioElementListener,
  ): Promise<LoadedAudio>;
  unloadSource(): void;
}

interface Source extends LoadedAudio {
  key: number;
  path: string;
  listener: AudioElementListener;
  onLoad(): void;
  onError(error: Error): void;
}

export function createAudioElement({
  Audio,
  AudioContext,
}: Pick<typeof AudioApi, 'Audio' | 'AudioContext'>): AudioElement {
  const store = createStore<{ source: Source | null }>(() => ({
    source: null,
  }));
  // An element without a `context` creates its own and never closes it.
  let sharedContext: AudioApi.AudioContext | undefined;
  let loadCount = 0;

  function Host(): React.JSX.Element | null {
    const { source } = useStore(store);
    useEffect(
      () => () => store.getState().source?.listener.onHostUnmount(),
      [],
    );
    if (!source) {
      return null;
    }
    return (
      <Audio
        key={source.key}
        ref={source.handle}
        context={source.context}
        // Android release builds read a bare path as a bundled asset. The
        // library strips the scheme without decoding the rest.
        source={`file://${source.path}`}
        onLoad={source.onLoad}
        onError={source.onError}
        onPositionChange={source.listener.onPositionChange}
        onEnded={source.listener.onEnded}
      />
    );
  }

  return {
    Host,
    loadSource(path, listener) {
      sharedContext ??= new AudioContext();
      const audio: LoadedAudio = {
        context: sharedContext,
        handle: createRef(),
      };
      return new Promise((resolve, reject) => {
        store.setState({
          source: {
            ...audio,
            key: loadCount++,
            path,
            listener,
            onLoad: () => resolve(audio),
            onError: reject,
          },
        });
      });
    },
    unloadSource: () => store.setState({ source: null }),
  };
}
