import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/common/Illustration';

/** Items have their stated size in a scene of these dimensions, and shrink in a smaller one. */
const FULL_WIDTH = 390;
const FULL_HEIGHT = 400;
const MIN_SCALE = 0.58;

const ScaleContext = createContext(1);

/** A decorative picture that fills its parent. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const [scale, setScale] = useState(1);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.max(Math.min(layout.width / FULL_WIDTH, layout.height / FULL_HEIGHT), MIN_SCALE));
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.scene}>
      <ScaleContext value={scale}>{children}</ScaleContext>
    </View>
  );
}

/** The item's centre, in percent of the scene's width and height. */
export interface ScenePosition {
  x: number;
  y: number;
}

interface SceneItemProps extends ScenePosition {
  width: number;
  height?: number;
  isMirrored?: boolean;
  children: ReactNode;
}

export function SceneItem({
  x,
  y,
  width,
  height = width,
  isMirrored = false,
  children,
}: SceneItemProps): ReactElement {
  const scale = use(ScaleContext);
  return (
    <View
      style={{
        position: 'absolute',
        left: `${x}%`,
        top: `${y}%`,
        width,
        height,
        marginLeft: -width / 2,
        marginTop: -height / 2,
        transform: [{ scaleX: isMirrored ? -scale : scale }, { scaleY: scale }],
      }}
    >
      {children}
    </View>
  );
}

interface SceneFigureProps extends ScenePosition {
  name: IllustrationName;
  size: number;
  isMirrored?: boolean;
}

export function SceneFigure({ name, size, ...itemProps }: SceneFigureProps): ReactElement {
  return (
    <SceneItem width={size} {...itemProps}>
      <Illustration name={name} size={size} />
    </SceneItem>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden' },
});
