import type { Translations } from '../translations';

export const photos: Translations['photos'] = {
  label: 'Foto {{number}} von {{total}}: {{name}}',
  position: '{{number}} von {{total}}',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  closeViewer: 'Foto schließen',
  offline: 'Fotos erscheinen, sobald du verbunden bist.',
  loadFailed: 'Die Fotos wurden nicht geladen.',
  reload: 'Neu laden',
  add: {
    action: 'Neues Foto',
    title: 'Foto von {{name}} hinzufügen',
    message:
      'Alle im Büro sehen es. Achte darauf, dass keine Personen, Bildschirme oder Notizen zu sehen sind.',
    camera: 'Foto aufnehmen',
    gallery: 'Aus Galerie wählen',
    preparing: 'Foto wird vorbereitet',
    permissionDenied:
      'Alcove darf die Kamera nicht nutzen. Erlaube es in den Einstellungen deines Handys oder wähle aus der Galerie.',
    pickFailed: 'Das Foto ließ sich nicht öffnen. Versuch ein anderes.',
    preview: 'Vorschau deines Fotos',
    upload: 'Foto hochladen',
    uploading: 'Wird hochgeladen …',
    uploadFailed: 'Hochladen fehlgeschlagen. {{reason}}',
    retry: 'Erneut hochladen',
    discard: 'Anderes Foto',
    done: 'Foto hinzugefügt',
  },
  delete: {
    label: 'Foto löschen',
    title: 'Dieses Foto löschen?',
    message: 'Es verschwindet für alle. Das lässt sich nicht rückgängig machen.',
    confirm: 'Löschen',
    done: 'Foto gelöscht',
  },
  hide: {
    action: 'Ausblenden',
    named: 'Foto von {{name}} ausblenden',
    done: 'Foto für Mitarbeitende ausgeblendet',
  },
  unhide: {
    action: 'Einblenden',
    named: 'Foto von {{name}} einblenden',
    done: 'Foto wieder sichtbar',
  },
  review: {
    title: 'Fotos',
    summary: 'Die neuesten prüfen',
    view: 'Foto von {{name}} ansehen',
    hidden: 'Ausgeblendet',
    emptyTitle: 'Noch keine Fotos',
    emptyMessage:
      'Fotos von Räumen, Plätzen und Abteilungen erscheinen hier. Tippe sie auf der Karte an, um das erste hinzuzufügen.',
  },
};
