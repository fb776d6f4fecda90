import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const FOLLOW_THRESHOLD_POINTS = 24;

interface AutoScroll<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToEndIfFollowing: () => void;
}

/**
 * Keeps the end of a list in view until the user scrolls up, and again after a new `sendId`.
 * FlashList's own option reacts only to new data, and a streaming reply grows inside its row.
 */
export function useAutoScroll<Item>(sendId: string | undefined): AutoScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFollowingRef = useRef(true);
  const previousOffsetRef = useRef(0);

  useEffect(() => {
    if (sendId) {
      isFollowingRef.current = true;
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }, [sendId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;

    if (distanceToEnd <= FOLLOW_THRESHOLD_POINTS) {
      isFollowingRef.current = true;
    } else if (contentOffset.y < previousOffsetRef.current) {
      isFollowingRef.current = false;
    }
    previousOffsetRef.current = contentOffset.y;
  }

  function scrollToEndIfFollowing(): void {
    if (isFollowingRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return { listRef, handleScroll, scrollToEndIfFollowing };
}
