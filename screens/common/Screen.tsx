import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { Page, type PageProps } from '../../components/layout/Page';
import { TitleBar } from '../../components/layout/TitleBar';

interface Props extends Omit<PageProps, 'underDock'> {
  title: ReactNode;
  actions?: ReactNode;
}

/** A page in a stack. The first one lies under the dock; every later one has a way back. */
export function Screen({ title, actions, header, ...page }: Props) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(stack => stack.routes[0]?.key === key);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Page
      {...page}
      underDock={isFirst && inTabs}
      header={
        <>
          <TitleBar
            title={title}
            actions={actions}
            onBack={isFirst ? undefined : () => navigation.goBack()}
          />
          {header}
        </>
      }
    />
  );
}
