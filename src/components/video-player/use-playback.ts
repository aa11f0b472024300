import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type RefObject } from 'react';

const TIME_UPDATE_INTERVAL_SECONDS = 0.2;

export type PlaybackPhase = 'buffering' | 'playing' | 'paused' | 'ended' | 'failed';

export interface Playback {
  player: VideoPlayer;
  phase: PlaybackPhase;
  togglePlayback(): void;
  seekTo(seconds: number): void;
}

function configurePlayer(player: VideoPlayer): void {
  // The native defaults of these two differ between the platforms and from the documentation.
  player.preservesPitch = true;
  player.audioMixingMode = 'doNotMix';
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

function setPlayerPosition(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

function setPlayerRate(player: VideoPlayer, rate: number): void {
  player.playbackRate = rate;
}

/**
 * Owns a native player from mount to unmount. Playback starts at `positionSecondsRef`, which
 * follows the position, so that the next player for the same video can resume.
 */
export function usePlayback(
  uri: string,
  rate: number,
  positionSecondsRef: RefObject<number>,
): Playback {
  const player = useVideoPlayer(uri, configurePlayer);
  const [status, setStatus] = useState(player.status);
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);

  useEventListener(player, 'statusChange', (event) => setStatus(event.status));
  useEventListener(player, 'playToEnd', () => {
    positionSecondsRef.current = 0;
    setHasEnded(true);
  });
  useEventListener(player, 'playingChange', (event) => {
    setIsPlaying(event.isPlaying);
    // A cached file can become ready before the status listener is attached.
    setStatus(player.status);
    if (event.isPlaying) setHasEnded(false);
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.playing) positionSecondsRef.current = currentTime;
  });

  useEffect(() => {
    if (positionSecondsRef.current > 0) setPlayerPosition(player, positionSecondsRef.current);
    player.play();
  }, [player, positionSecondsRef]);

  // On iOS, setting the rate starts a paused player.
  useEffect(() => {
    if (isPlaying) setPlayerRate(player, rate);
  }, [player, isPlaying, rate]);

  function getPhase(): PlaybackPhase {
    if (status === 'error') return 'failed';
    if (hasEnded) return 'ended';
    if (status !== 'readyToPlay') return 'buffering';
    return isPlaying ? 'playing' : 'paused';
  }

  function seekTo(seconds: number): void {
    positionSecondsRef.current = seconds;
    setHasEnded(false);
    setPlayerPosition(player, seconds);
  }

  function togglePlayback(): void {
    if (hasEnded) {
      setHasEnded(false);
      player.replay();
    } else if (isPlaying) {
      player.pause();
    } else {
      player.play();
    }
  }

  return { player, phase: getPhase(), togglePlayback, seekTo };
}
