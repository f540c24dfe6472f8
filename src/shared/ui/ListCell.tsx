import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * The container of a FlashList row. A layout event can arrive after its row was removed or reused, and FlashList
 * throws for the index that the row had. This passes an event only to the handler of a mounted row.
 */
export function ListCell({onLayout, ...viewProps}: ViewProps): ReactElement {
  const currentHandler = useRef<ViewProps['onLayout']>(undefined);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => currentHandler.current?.(event)} />
  );
}
