import { defineStrings } from '../defineStrings';

export const storage = defineStrings({
  en: {
    readFailed: 'Your places or settings didn’t load. They’re still stored, but changes can’t be saved yet.',
    newerVersion: 'Your places or settings are from a newer Kolme. Update the app to save changes.',
    writeFailed: 'Your latest changes aren’t saved yet. Check that the phone has free space.',
    damaged: 'Some saved data was damaged. Check your places and settings.',
  },
  fi: {
    readFailed:
      'Paikkojen tai asetusten lataus ei onnistunut. Ne ovat tallessa, mutta muutoksia ei voi vielä tallentaa.',
    newerVersion:
      'Paikat tai asetukset on tallennettu uudemmalla versiolla. Päivitä sovellus, jotta muutokset tallentuvat.',
    writeFailed: 'Viimeisimpiä muutoksia ei ole vielä tallennettu. Tarkista, että puhelimessa on tilaa.',
    damaged: 'Osa tallennetuista tiedoista oli vioittunut. Tarkista paikat ja asetukset.',
  },
});
