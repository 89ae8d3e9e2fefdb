import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { NativeVideoPlayer, NativeVideoPoster } from './NativeVideo';

jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(),
  VideoView: 'VideoView',
}));

const SOURCE = {
  uri: 'https://api.example.com/v1/media/1/content',
  headers: { Authorization: 'Bearer token' },
};
const FRAME = { width: 1080, height: 608, requestedTime: 0, actualTime: 0 };

let player;

beforeEach(() => {
  player = Object.assign(new EventEmitter(), {
    status: 'loading',
    play: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => [FRAME]),
  });
  jest.mocked(useVideoPlayer).mockImplementation((_source, setUpPlayer) => {
    setUpPlayer?.(player);
    return player;
  });
});

function emitEvent(eventName, payload) {
  return act(async () => player.emit(eventName, payload));
}

function renderPlayer() {
  const handlers = { onEnd: jest.fn(), onError: jest.fn() };
  render(<NativeVideoPlayer source={SOURCE} {...handlers} />);
  return handlers;
}

function renderPoster() {
  render(<NativeVideoPoster uri="file:///a.mov" contentFit="cover" />);
}

test('the player starts the source with its headers', () => {
  renderPlayer();
  expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE, expect.any(Function));
  expect(player.play).toHaveBeenCalled();
});

test('the player reports the end of the video', async () => {
  const { onEnd } = renderPlayer();
  await emitEvent('playToEnd');
  expect(onEnd).toHaveBeenCalled();
});

test('the player reports only the error status as a failure', async () => {
  const { onError } = renderPlayer();
  await emitEvent('statusChange', { status: 'readyToPlay' });
  await emitEvent('statusChange', { status: 'error', error: { message: '' } });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('the poster reads no frame while the video loads', () => {
  renderPoster();
  expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
});

test('the poster shows the first frame of a loaded video', async () => {
  renderPoster();
  await emitEvent('statusChange', { status: 'readyToPlay' });
  expect(screen.root.props.source).toBe(FRAME);
});

test('the poster is empty if no frame can be read', async () => {
  player.generateThumbnailsAsync.mockRejectedValue(new Error('No decoder'));
  renderPoster();
  await emitEvent('statusChange', { status: 'readyToPlay' });
  expect(screen.root.props.source).toBeNull();
});
