import {
  distanceM,
  MAX_SEARCH_CHARS,
  type LatLon,
  type NamedSpot,
  type SearchMatch,
} from '@homeport/shared';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { useAnswer, type Answer } from '../hooks/use-answer';
import { useApp } from '../hooks/use-app';
import { usePalette } from '../theme/palette-context';
import { SPACE } from '../theme/tokens';
import { formatCount, formatDistance } from '../words/format';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Field } from './Field';
import { GAZETTEER_GLYPHS } from './gazetteer-glyphs';
import { Inset } from './Inset';
import { Row } from './Row';
import { Text } from './Text';

const MIN_CHARS = 2;
const TYPING_PAUSE_MS = 300;

interface AddressSearchProps {
  near?: LatLon;
  label?: string;
  onChoose(spot: NamedSpot): void;
}

/** A search field with its results beneath. It brings its own gutters, and does not scroll. */
export function AddressSearch(props: AddressSearchProps): ReactNode {
  const { near, label = 'Search for an address', onChoose } = props;
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const search = useSearch(text, near);

  function choose({ name, lat, lon }: SearchMatch): void {
    Keyboard.dismiss();
    setTyped('');
    onChoose({ name, lat, lon });
  }

  return (
    <View>
      <Inset>
        <Field
          label={label}
          placeholder="Address, school or town"
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_CHARS}
          autoCorrect={false}
          autoComplete="street-address"
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </Inset>
      {text.length >= MIN_CHARS && <Results search={search} near={near} onChoose={choose} />}
    </View>
  );
}

function useSearch(text: string, near: LatLon | undefined): Answer<SearchMatch[]> {
  const { gazetteer } = useApp();
  // A new fix is no reason to search again.
  const latestNear = useRef(near);
  useEffect(() => {
    latestNear.current = near;
  });
  const question = useCallback(
    async () => (text.length < MIN_CHARS ? [] : gazetteer.search(text, latestNear.current)),
    [gazetteer, text],
  );
  return useAnswer(question, TYPING_PAUSE_MS);
}

interface ResultsProps {
  search: Answer<SearchMatch[]>;
  near: LatLon | undefined;
  onChoose(match: SearchMatch): void;
}

function Results({ search, near, onChoose }: ResultsProps): ReactNode {
  const { value: matches = [], isLoading, error } = search;
  useAnnouncement(isLoading || error ? undefined : formatCount(matches.length, 'result'));
  if (matches.length === 0) return <NoResults search={search} />;

  return (
    <>
      {matches.map((match) => (
        <Row
          key={[match.kind, match.name, match.lat, match.lon].join()}
          glyph={GAZETTEER_GLYPHS[match.kind]}
          title={match.name}
          detail={match.detail || undefined}
          trailing={
            <Text variant="detail" tone="secondary">
              {near && formatDistance(distanceM(near, match))}
            </Text>
          }
          onPress={() => onChoose(match)}
        />
      ))}
      <Inset>
        <Text variant="tag" tone="secondary">
          © OpenStreetMap contributors · GeoNames
        </Text>
      </Inset>
    </>
  );
}

function NoResults({ search }: Pick<ResultsProps, 'search'>): ReactNode {
  const color = usePalette().action;
  if (search.isLoading) {
    return (
      <View style={[styles.note, styles.searching]}>
        <ActivityIndicator color={color} aria-hidden />
        <Text tone="secondary">Searching…</Text>
      </View>
    );
  }
  if (search.error) {
    return (
      <View style={styles.note}>
        <ErrorText message={search.error} />
        <Button label="Try again" variant="outline" onPress={search.retry} />
      </View>
    );
  }
  return (
    <View style={styles.note}>
      <Text variant="strong">Nothing found</Text>
      <Text variant="detail" tone="secondary">
        Check the spelling, or search for the town and drop a pin on the map.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  searching: { flexDirection: 'row', alignItems: 'center' },
});
