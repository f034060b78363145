export const checklists = {
  title: 'Checklists',
  defaultName: 'Checklist',
  import: 'Import',
  importing: 'Importing the checklist',
  imported: '{{name}} imported',
  importedOn: 'imported {{date}}',
  emptyTitle: 'Import your company checklists',
  emptyBody: 'Keep the PDFs on this phone and read them in the boat. Each can be up to 50 MB.',
  actions: 'Actions for {{name}}',
  rename: 'Rename',
  renameTitle: 'Rename checklist',
  deleteBody: 'The PDF is deleted from Davit. It cannot be undone.',
};
