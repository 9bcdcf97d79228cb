import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Icon,
  IconButton,
  makeStyles,
  space,
  TARGET,
  TextField,
  type TextFieldRef,
} from '@/ui/design';
import { FilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { hasFilters, useSearch } from './search-state';

const PAUSE_MS = 250;

const clearText = () => useSearch.setState({ typed: '', text: '' });

export function SearchBar() {
  const styles = useStyles();
  const { typed, filters, wantsFocus } = useSearch();
  const [isFiltering, setIsFiltering] = useState(false);
  const input = useRef<TextFieldRef>(null);

  useEffect(() => {
    const timer = setTimeout(() => useSearch.setState({ text: typed.trim() }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  useEffect(() => {
    if (!wantsFocus) return;
    // A frame later, when a screen that covered the list has gone.
    const frame = requestAnimationFrame(() => {
      input.current?.focus();
      useSearch.setState({ wantsFocus: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [wantsFocus]);

  return (
    <View style={styles.area}>
      <View style={styles.line}>
        <View style={styles.box}>
          <TextField
            ref={input}
            label="Search"
            hideLabel
            role="searchbox"
            placeholder="Search"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={typed}
            onChangeText={(text) => useSearch.setState({ typed: text })}
            onKeyPress={({ nativeEvent }) => {
              if (nativeEvent.key !== 'Escape') return;
              if (typed) clearText();
              else input.current?.blur();
            }}
            style={styles.input}
          />
          <View style={styles.glass}>
            <Icon icon={Search} size={18} />
          </View>
          {!!typed && (
            <IconButton
              icon={X}
              label="Clear search"
              color="inkSoft"
              onPress={clearText}
              style={styles.clear}
            />
          )}
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label="Filter"
          color={hasFilters(filters) ? 'pen' : 'ink'}
          onPress={() => setIsFiltering(true)}
        />
      </View>
      {hasFilters(filters) && <FilterChips filters={filters} />}
      {isFiltering && <FilterSheet initial={filters} onClose={() => setIsFiltering(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  area: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  box: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: 38, paddingRight: TARGET, borderColor: colors.hairline },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
