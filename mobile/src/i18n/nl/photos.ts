import type { Translations } from '../translations';

export const photos: Translations['photos'] = {
  label: 'Foto {{number}} van {{total}}: {{name}}',
  position: '{{number}} van {{total}}',
  previous: 'Vorige foto',
  next: 'Volgende foto',
  closeViewer: 'Foto sluiten',
  offline: 'Foto’s verschijnen zodra je verbinding hebt.',
  loadFailed: 'De foto’s zijn niet geladen.',
  reload: 'Opnieuw laden',
  add: {
    action: 'Foto toevoegen',
    title: 'Foto van {{name}} toevoegen',
    message: 'Al je collega’s zien hem. Houd mensen, schermen en notities buiten beeld.',
    camera: 'Foto maken',
    gallery: 'Kiezen uit galerij',
    preparing: 'Foto wordt voorbereid',
    permissionDenied:
      'Alcove mag de camera niet gebruiken. Sta dit toe in de instellingen van je telefoon of kies uit je galerij.',
    pickFailed: 'Die foto kon niet worden geopend. Probeer een andere.',
    preview: 'Voorbeeld van je foto',
    upload: 'Foto uploaden',
    uploading: 'Bezig met uploaden…',
    uploadFailed: 'Uploaden mislukt. {{reason}}',
    retry: 'Opnieuw uploaden',
    discard: 'Andere kiezen',
    done: 'Foto toegevoegd',
  },
  delete: {
    label: 'Foto verwijderen',
    title: 'Deze foto verwijderen?',
    message: 'Hij verdwijnt voor iedereen. Dit kun je niet ongedaan maken.',
    confirm: 'Verwijderen',
    done: 'Foto verwijderd',
  },
  hide: {
    action: 'Verbergen',
    named: 'Foto van {{name}} verbergen',
    done: 'Foto verborgen voor medewerkers',
  },
  unhide: {
    action: 'Tonen',
    named: 'Foto van {{name}} tonen',
    done: 'Foto weer zichtbaar',
  },
  review: {
    title: 'Foto’s',
    summary: 'Bekijk de nieuwste',
    view: 'Foto van {{name}} bekijken',
    hidden: 'Verborgen',
    emptyTitle: 'Nog geen foto’s',
    emptyMessage:
      'Foto’s van plekken en afdelingen verschijnen hier. Tik er op de kaart een aan om de eerste toe te voegen.',
  },
};
