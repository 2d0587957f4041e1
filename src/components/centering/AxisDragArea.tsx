import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {Axis} from './lineEditing';

interface AxisDragAreaProps extends ViewProps {
  axis: Axis;
  onDragStart?: () => void;
  /** Receives each change of position along `axis`, in layout points. */
  onDrag: (offsetPoints: number) => void;
}

export function AxisDragArea({
  axis,
  onDragStart,
  onDrag,
  ...viewProps
}: AxisDragAreaProps): ReactElement {
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: () => onDragStart?.(),
    onUpdate: ({changeX, changeY}) => {
      const offsetPoints = axis === 'leftRight' ? changeX : changeY;
      if (offsetPoints !== 0) {
        onDrag(offsetPoints);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
