import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { isActive, type Request } from '../../requests/request';
import { requestTitle } from '../../requests/request-words';
import { usePalette } from '../../theme/palette-context';
import { MAX_TEXT_SCALE, MIN_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';
import { KIND_GLYPHS } from './kind-glyphs';
import { useRequestStatus } from './use-requests';

interface RequestSummaryProps {
  request: Request;
  /** Keeps to two lines, to leave room for the map. */
  isCompact?: boolean;
  onOpen(): void;
  /** Further lines. */
  children?: ReactNode;
}

export function RequestSummary(props: RequestSummaryProps): ReactNode {
  const { request, isCompact, onOpen, children } = props;
  const palette = usePalette();
  const now = useNow();
  const status = useRequestStatus(request);
  const isLive = isActive(request, now);
  const fit = isCompact
    ? { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE.bar }
    : { numberOfLines: 3 };

  return (
    <Pressable
      role="button"
      onPress={onOpen}
      style={({ pressed }) => [
        styles.summary,
        pressed && { backgroundColor: palette.panelPressed },
      ]}
    >
      <View
        style={[styles.tile, { backgroundColor: isLive ? palette.action : palette.panelPressed }]}
      >
        <Icon glyph={KIND_GLYPHS[request.kind]} tone={isLive ? 'onAction' : 'secondary'} />
      </View>
      <View style={styles.lines}>
        <Text variant="strong" {...fit}>
          {requestTitle(request, useCircle(), now)}
        </Text>
        <Text variant="detail" tone="secondary" {...fit}>
          <Text
            variant={isLive ? 'detailStrong' : 'detail'}
            tone={status.tone}
            maxFontSizeMultiplier={fit.maxFontSizeMultiplier}
          >
            {status.text}
          </Text>
          {request.spot?.name !== undefined && ` · ${request.spot.name}`}
        </Text>
        {children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_HEIGHT.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  tile: { padding: SPACE.sm, borderRadius: RADIUS.avatar },
  lines: { flex: 1 },
});
