import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useT } from '../hooks/useLanguage';
import { useSystemBack } from '../hooks/useSystemBack';
import { SPACE } from '../theme';

import { type IconAction, IconButton } from './IconButton';
import { type Search, SearchField } from './SearchField';
import { Text } from './Text';
import { kitWords } from './words';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icons at the right; `false` entries are left out. */
  actions?: readonly (IconAction | false)[];
  /** Adds a magnifier that turns the header into a search field. */
  search?: Search & { opened?: boolean; onClose?: () => void };
}

/** Paper's Appbar has no subtitle in Material 3, 40 dp actions, and a fixed height that cuts large text. */
export const Header = ({ title, subtitle, onBack, actions = [], search }: HeaderProps) => {
  const t = useT();
  const [searchOpened, setSearchOpened] = useState(false);
  const icons = actions.map((action) => action && <IconButton key={action.label} {...action} />);

  const isSearching = search !== undefined && (searchOpened || search.opened || search.value !== '');
  const closeSearch = () => {
    Keyboard.dismiss();
    search?.onChange('');
    search?.onClose?.();
    setSearchOpened(false);
  };
  useSystemBack(isSearching ? closeSearch : undefined);

  if (isSearching) {
    return (
      <View style={styles.bar}>
        <IconButton icon="arrow-left" label={t(kitWords.closeSearch)} onPress={closeSearch} />
        <SearchField {...search} autoFocus />
        {icons}
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-left" label={t(kitWords.back)} onPress={onBack} />}
      <View style={styles.titles}>
        <Text role="heading" aria-level={1} variant="title" tone="primary" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {search && <IconButton icon="magnify" label={search.label} onPress={() => setSearchOpened(true)} />}
      {icons}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.xs },
  titles: { flex: 1, paddingHorizontal: SPACE.sm },
});
