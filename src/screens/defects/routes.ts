import type { DefectFormParams } from '../../domain/defects/defectViews';

export type DefectRoutes = {
  DefectForm: DefectFormParams;
  PhotoViewer: { photoId: string };
  PhotoMarkup: { photoId: string };
  AllDefects: { vesselKey: string };
};
