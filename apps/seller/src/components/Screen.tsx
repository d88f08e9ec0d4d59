import { useIsFocused } from '@react-navigation/native';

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

/** A screen of the app: a tab gets the Settings icon, a stacked screen the back arrow. */
export const Screen = ({ title, subtitle, onBack, actions = [], search, ...frame }: Props) => {
  const t = useT();
  const navigation = useAppNavigation();
  useSystemBack(onBack);
  const isTab = String(navigation.getState().type) === 'tab';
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
          subtitle={subtitle}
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
