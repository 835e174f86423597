import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useCircle } from '../../hooks/use-circle';
import { mostPressingFirst } from '../../requests/request';
import { usePalette } from '../../theme/palette-context';
import { FinderBanner } from '../find/FinderBanner';
import { RequestSummary } from './RequestSummary';
import { useActiveRequests } from './use-requests';

/** The strip above the map. However many requests are live, it is one card high. */
export function LiveRequests({ onOpen }: { onOpen(requestId: string): void }): ReactNode {
  const palette = usePalette();
  const requests = mostPressingFirst(useActiveRequests(), useCircle().myId);
  const [isListing, setListing] = useState(false);
  const [first, ...rest] = requests;
  if (!first && isListing) setListing(false);

  function open(requestId: string): void {
    setListing(false);
    onOpen(requestId);
  }

  return (
    <>
      <FinderBanner />
      {first && (
        <View
          style={[styles.strip, { backgroundColor: palette.panel, borderColor: palette.divider }]}
        >
          <RequestSummary request={first} isCompact onOpen={() => open(first.id)} />
          {rest.length > 0 && (
            <Button
              label={`${rest.length} more`}
              variant="quiet"
              onPress={() => setListing(true)}
            />
          )}
        </View>
      )}
      {isListing && (
        <Sheet title="Happening now" onClose={() => setListing(false)}>
          {requests.map((request) => (
            <RequestSummary key={request.id} request={request} onOpen={() => open(request.id)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
});
