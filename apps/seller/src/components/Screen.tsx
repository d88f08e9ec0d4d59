import { useIsFocused } from '@react-navigation/native';
import { selectCompanies, selectCompanyOrNull } from '@sfr/offline';

import { useAppSelector } from '../hooks/store';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useT } from '../hooks/useLanguage';
import { useSystemBack } from '../hooks/useSystemBack';

import { Frame, type FrameProps } from './Frame';
import { Header, type HeaderProps } from './Header';
import type { IconAction } from './IconButton';
import { SnackbarOutlet } from './Snackbar';
import { kitWords } from './words';

type Props = HeaderProps & Pick<FrameProps, 'top' | 'footer' | 'scroll' | 'children'>;

const SnackbarWhenFocused = () => (useIsFocused() ? <SnackbarOutlet /> : null);

/** A screen of the app: a tab gets the Settings icon and names one of several companies, a stacked one the back arrow. */
export const Screen = ({ title, subtitle, onBack, actions = [], search, ...frame }: Props) => {
  const t = useT();
  const navigation = useAppNavigation();
  useSystemBack(onBack);
  const isTab = String(navigation.getState().type) === 'tab';
  const company = useAppSelector((state) =>
    isTab && selectCompanies(state).length > 1 ? selectCompanyOrNull(state)?.name : undefined,
  );
  const settings: IconAction = {
    icon: 'cog-outline',
    label: t(kitWords.settings),
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <Frame
      header={
        <Header
          title={title}
          subtitle={[...new Set([company, subtitle])].filter(Boolean).join(' · ')}
          search={search}
          onBack={isTab ? undefined : (onBack ?? (() => navigation.goBack()))}
          actions={[...actions, isTab && settings]}
        />
      }
      overlay={<SnackbarWhenFocused />}
      aboveTabs={isTab}
      {...frame}
    />
  );
};
