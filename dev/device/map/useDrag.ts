import {useState} from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';
import type {Pixel} from '@/shared/lib/createMapProjection';

const MIN_DRAG_DISTANCE_PX = 4;
const NO_OFFSET = {x: 0, y: 0};

interface DragCallbacks {
  onPress: (pixel: Pixel) => void;
  onDragEnd: (offset: Pixel) => void;
}

export function useDrag({onPress, onDragEnd}: DragCallbacks): {
  offset: Pixel;
  handlers: GestureResponderHandlers;
} {
  const [origin, setOrigin] = useState(NO_OFFSET);
  const [offset, setOffset] = useState(NO_OFFSET);

  function measureOffset({nativeEvent}: GestureResponderEvent): Pixel {
    return {x: nativeEvent.pageX - origin.x, y: nativeEvent.pageY - origin.y};
  }

  return {
    offset,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({nativeEvent}) =>
        setOrigin({x: nativeEvent.pageX, y: nativeEvent.pageY}),
      onResponderMove: event => setOffset(measureOffset(event)),
      onResponderRelease(event) {
        const finalOffset = measureOffset(event);
        setOffset(NO_OFFSET);
        if (Math.hypot(finalOffset.x, finalOffset.y) >= MIN_DRAG_DISTANCE_PX) {
          onDragEnd(finalOffset);
        } else {
          onPress({
            x: event.nativeEvent.locationX,
            y: event.nativeEvent.locationY,
          });
        }
      },
    },
  };
}
