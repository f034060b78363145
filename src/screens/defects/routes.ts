import type { DefectFormParams } from '../../domain/defects/defectViews';

export type DefectRoutes = {
  DefectForm: DefectFormParams;
  DefectUpdateForm: { defectId: string };
  CloseOutForm: { defectId: string };
  PhotoViewer: { photoId: string };
  PhotoMarkup: { photoId: string };
  AllDefects: { vesselKey: string };
};
