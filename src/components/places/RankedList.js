import { useScrollToTop } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../hooks/motion.js';
import { List } from '../List.js';
import { PlaceCard } from './PlaceCard.js';

const CARD_PITCH = 168;
const FURTHEST_SLIDE = 2;

// By rank, so that a new order repaints the cards on screen instead of mounting others.
const keyOf = (_, rank) => String(rank);

/** The Shortlist's cards. After a Tonight switch each slides in from the direction of its old rank. */
export function RankedList({ rows, timezone, viewpoint, filters, onOpen, ...props }) {
  const list = useRef(null);
  const shownFor = useRef(viewpoint.tonight);
  const [distanceLeft] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();
  useScrollToTop(list);

  useLayoutEffect(() => {
    if (shownFor.current === viewpoint.tonight || reducedMotion) return;
    shownFor.current = viewpoint.tonight;
    distanceLeft.setValue(1);
    Animated.timing(distanceLeft, {
      toValue: 0,
      duration: 380,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [viewpoint.tonight, distanceLeft, reducedMotion]);

  function renderCard({ item: { place, moved } }) {
    const slide = CARD_PITCH * Math.max(-FURTHEST_SLIDE, Math.min(FURTHEST_SLIDE, moved));
    return (
      <Animated.View style={{ transform: [{ translateY: Animated.multiply(distanceLeft, slide) }] }}>
        <PlaceCard place={place} moved={moved} timezone={timezone} viewpoint={viewpoint} onOpen={onOpen} />
      </Animated.View>
    );
  }

  return (
    <List
      ref={list}
      underTabs
      rows={rows}
      topFor={JSON.stringify([viewpoint.tonight, filters])}
      keyExtractor={keyOf}
      renderItem={renderCard}
      {...props}
    />
  );
}
