import { formatGpx } from '../../domain/gpx';
import { formatStepsCsv } from '../../domain/stepsCsv';
import { toastRequested } from '../events';
import { loadAllRoutes } from '../routes/thunks';
import { selectDays } from '../steps/selectors';
import type { AppThunk } from '../types';

export function exportSteps(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { fileSharing }) =>
    fileSharing.shareFile({
      baseName: 'alongside-steps',
      format: 'csv',
      content: formatStepsCsv(selectDays(getState())),
    });
}

export function exportAllRoutes(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSharing }) => {
    const routes = await dispatch(loadAllRoutes());
    if (routes.length === 0) {
      dispatch(toastRequested({ message: 'There are no routes on this phone yet.', tone: 'info' }));
      return;
    }
    await fileSharing.shareFile({
      baseName: 'alongside-routes',
      format: 'gpx',
      content: formatGpx(routes),
    });
  };
}
