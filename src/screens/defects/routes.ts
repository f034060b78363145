export type DefectRoutes = {
  DefectForm: { craftId: string; defectId?: string; draftId?: string };
  PhotoViewer: { photoId: string };
  PhotoMarkup: { photoId: string };
  AllDefects: { vesselKey: string };
};
