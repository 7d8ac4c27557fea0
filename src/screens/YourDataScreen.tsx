import { useState, type ReactElement } from 'react';
import {
  ConfirmSheet,
  ListRow,
  ListSection,
  Notice,
  Screen,
  ScreenIntro,
  showToast,
} from '../components/ui';
import { useAppSelector } from '../hooks/useAppStore';
import { useRequest } from '../hooks/useRequest';
import type { RootScreenProps } from '../navigation/types';
import { eraseLocalData } from '../store/account/deletion';
import { exportAllRoutes, exportSteps } from '../store/account/exports';
import { deleteAllRoutes } from '../store/routes/thunks';
import { selectIsSignedIn } from '../store/session/selectors';

const ERASE_MESSAGE =
  'This removes your steps, goals and routes from Alongside on this phone. It can’t be undone.';
const SIGNED_IN_ERASE_MESSAGE = `${ERASE_MESSAGE} You’ll be signed out and location sharing will stop. Your account and pairing stay.`;

export function YourDataScreen({ navigation }: RootScreenProps<'YourData'>): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const exportRequest = useRequest();
  const deletionRequest = useRequest();
  const [deletionTarget, setDeletionTarget] = useState<'routes' | 'everything' | null>(null);
  const deletionError = deletionRequest.errorMessage && (
    <Notice tone="danger" message={deletionRequest.errorMessage} />
  );

  function closeSheet(): void {
    setDeletionTarget(null);
    deletionRequest.clearError();
  }

  async function handleRoutesDeletion(): Promise<void> {
    if (!(await deletionRequest.sendRequest(deleteAllRoutes()))) return;
    closeSheet();
    showToast('All routes deleted.', 'success');
  }

  return (
    <Screen title="Your data" onBack={navigation.goBack}>
      <ScreenIntro icon="download" title="Yours to keep">
        Exporting and deleting are always free, with or without an account.
      </ScreenIntro>
      {exportRequest.errorMessage && (
        <Notice
          tone="danger"
          message="The file couldn’t be created. Check that your phone has free space and try again."
        />
      )}
      <ListSection title="Take a copy">
        <ListRow
          icon="footsteps"
          tone="self"
          title="Export steps"
          description="Every day, as a CSV spreadsheet"
          onPress={() => void exportRequest.sendRequest(exportSteps())}
        />
        <ListRow
          icon="map"
          tone="self"
          title="Export routes"
          description="Every walk, as a GPX map file"
          onPress={() => void exportRequest.sendRequest(exportAllRoutes())}
        />
      </ListSection>
      <ListSection title="Remove from this phone">
        <ListRow
          icon="trash"
          tone="danger"
          title="Delete all routes"
          description="Your steps and streaks stay"
          onPress={() => setDeletionTarget('routes')}
        />
        <ListRow
          icon="phone-portrait"
          tone="danger"
          title="Erase this phone’s data"
          description="Start again from the welcome screen"
          onPress={() => setDeletionTarget('everything')}
        />
      </ListSection>
      <ConfirmSheet
        isVisible={deletionTarget === 'routes'}
        title="Delete all routes?"
        message="Your routes exist only on this phone, so they can’t be brought back."
        confirmLabel="Delete routes"
        tone="danger"
        isLoading={deletionRequest.isPending}
        onConfirm={() => void handleRoutesDeletion()}
        onCancel={closeSheet}
      >
        {deletionError}
      </ConfirmSheet>
      <ConfirmSheet
        isVisible={deletionTarget === 'everything'}
        title="Erase this phone’s data?"
        message={isSignedIn ? SIGNED_IN_ERASE_MESSAGE : ERASE_MESSAGE}
        confirmLabel="Erase data"
        tone="danger"
        isLoading={deletionRequest.isPending}
        onConfirm={() => void deletionRequest.sendRequest(eraseLocalData())}
        onCancel={closeSheet}
      >
        {deletionError}
      </ConfirmSheet>
    </Screen>
  );
}
