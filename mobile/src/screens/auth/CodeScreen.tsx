import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { CodeForm } from '../../features/auth/components/CodeForm';
import { useSignIn } from '../../features/auth/hooks/useSignIn';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const verification = useSignIn(route.params.isParent);
  return (
    <ScreenFrame
      header={<TitleBar dismissButton="back" title="Enter the code" />}
    >
      <ScrollBody>
        <CodeForm address={route.params.address} verification={verification} />
      </ScrollBody>
    </ScreenFrame>
  );
}
