import { useEffect, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Listener = (payload?: object) => void;
type Source = string | { uri?: string } | null;

const activePlayers = new Set<MockVideoPlayer>();

/** Loads at once and never advances by itself; a test drives it with the `simulate` methods. */
class MockVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(readonly uri: string | undefined) {}

  addListener(eventName: string, listener: Listener): { remove(): void } {
    const listeners = this.listeners.get(eventName) ?? new Set();
    this.listeners.set(eventName, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  replay(): void {
    this.currentTime = 0;
    this.play();
  }

  simulateProgress(currentTime: number): void {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }

  simulateEnd(): void {
    this.pause();
    this.emit('playToEnd');
  }

  simulateStatus(status: 'loading' | 'readyToPlay' | 'error'): void {
    this.status = status;
    this.emit('statusChange', { status });
  }

  private setPlaying(isPlaying: boolean): void {
    this.playing = isPlaying;
    // Native events arrive asynchronously.
    queueMicrotask(() => this.emit('playingChange', { isPlaying }));
  }

  private emit(eventName: string, payload?: object): void {
    this.listeners.get(eventName)?.forEach((listener) => listener(payload));
  }
}

/** The players that hold a native decoder, oldest first. */
export function getVideoPlayers(): MockVideoPlayer[] {
  return [...activePlayers];
}

export function useVideoPlayer(
  source: Source,
  configure?: (player: MockVideoPlayer) => void,
): MockVideoPlayer {
  const [player] = useState(() => {
    const newPlayer = new MockVideoPlayer(typeof source === 'string' ? source : source?.uri);
    configure?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    activePlayers.add(player);
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}

interface MockVideoViewProps extends ViewProps {
  ref?: Ref<{ enterFullscreen(): Promise<void> }>;
  nativeControls?: boolean;
  onFullscreenEnter?(): void;
}

export function VideoView({ ref, onFullscreenEnter, ...viewProps }: MockVideoViewProps): ReactNode {
  useImperativeHandle(ref, () => ({ enterFullscreen: async () => onFullscreenEnter?.() }));
  return <View testID="video-view" {...viewProps} />;
}
