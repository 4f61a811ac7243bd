import { useState } from 'react';
import { space } from '../../theme';
import { Stack } from '../basics/layout';
import { column } from './column';
import { Frame, useBottomClearance, usePullToRefresh } from './Frame';
import { KeyboardAwareScrollView } from './keyboard';

export function Screen({ scroll = true, gap = 'lg', center, onRefresh, scrollRef, children, ...frame }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = usePullToRefresh(onRefresh);
  const clearance = useBottomClearance();
  const padding = {
    paddingTop: frame.header ? space.lg : space.xs,
    paddingBottom: scroll ? space.xxl + (frame.footer ? 0 : clearance) : 0,
  };
  const content = (
    <Stack
      gap={gap}
      justify={center ? 'center' : undefined}
      style={[column(frame.wide), padding, scroll ? { flexGrow: 1 } : { flex: 1 }]}
    >
      {children}
    </Stack>
  );
  return (
    <Frame {...frame} onFooterHeight={setFooterHeight}>
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + space.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          {content}
        </KeyboardAwareScrollView>
      ) : (
        content
      )}
    </Frame>
  );
}
