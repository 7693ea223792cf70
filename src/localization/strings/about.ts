import { defineStrings } from '../defineStrings';

export const about = defineStrings({
  en: {
    title: 'Data sources and privacy',
    consensus: {
      title: 'How the consensus works',
      method:
        'Kolme averages the sources hour by hour. For rain it takes the middle value. The badge shows how far apart their temperatures are.',
      within: 'Within %{limit}',
      beyond: 'Over %{limit}, or one source',
      highlights:
        'The comparison table marks a value that is more than %{temperature}, %{precipitation} or %{wind} from the consensus.',
      caveat:
        'Agreement is no guarantee: all three can be wrong together. In the Nordic countries FMI and MET Norway use the same model for the first days, so they often agree.',
    },
    privacy: {
      title: 'What leaves your phone',
      summary: 'No account, no ads, no analytics. Your list of places and your settings stay on this phone.',
      coordinates: {
        title: 'Coordinates',
        body: 'Sent to FMI, MET Norway and Open-Meteo to get the weather. FMI and Open-Meteo also get the widget’s place in the background. Your own location is rounded to about 1 km.',
      },
      roads: {
        title: 'Road stations',
        body: 'Fintraffic sees which stations and cameras near your places are loaded.',
      },
      search: { title: 'Search text', body: 'Sent to Open-Meteo as you type, with the app’s language.' },
      maps: {
        title: 'Maps and place names',
        body: 'Apple or Google receives the map area you view, and a position when your phone looks up its name.',
      },
      address: {
        title: 'IP address',
        body: 'Seen by every service that Kolme contacts, along with the app’s name and version.',
      },
    },
    providers: 'Data sources',
    licences: 'Licences',
    derivedData:
      'Kolme calculates the consensus, frost risk and slipperiness from this data. They are not the providers’ own forecasts.',
    credits:
      'Symbols: Meteocons (MIT). Icons: Lucide (ISC). Typeface: DM Sans (OFL). Coastlines: Natural Earth.',
    version: 'Kolme %{version}',
  },
  fi: {
    title: 'Tietolähteet ja tietosuoja',
    consensus: {
      title: 'Näin konsensus syntyy',
      method:
        'Kolme laskee lähteiden keskiarvon tunti kerrallaan. Sateesta se ottaa keskimmäisen arvon. Merkki kertoo, kuinka paljon lämpötilat eroavat.',
      within: 'Enintään %{limit}',
      beyond: 'Yli %{limit} tai yksi lähde',
      highlights:
        'Vertailutaulukko korostaa arvon, joka poikkeaa konsensuksesta yli %{temperature}, %{precipitation} tai %{wind}.',
      caveat:
        'Yksimielisyys ei ole tae: kaikki kolme voivat erehtyä yhtä aikaa. Pohjoismaissa Ilmatieteen laitos ja MET Norway käyttävät lähipäiville samaa mallia, joten ne ovat usein samaa mieltä.',
    },
    privacy: {
      title: 'Mitä puhelimestasi lähtee',
      summary:
        'Ei tiliä, mainoksia eikä analytiikkaa. Paikkalistasi ja asetuksesi pysyvät tässä puhelimessa.',
      coordinates: {
        title: 'Koordinaatit',
        body: 'Lähetetään Ilmatieteen laitokselle, MET Norwaylle ja Open-Meteolle sään hakemista varten. Ilmatieteen laitos ja Open-Meteo saavat widgetin paikan myös taustalla. Oma sijaintisi pyöristetään noin kilometrin tarkkuuteen.',
      },
      roads: {
        title: 'Tiesääasemat',
        body: 'Fintraffic näkee, mitä paikkojesi lähellä olevia asemia ja kameroita ladataan.',
      },
      search: {
        title: 'Hakusanat',
        body: 'Lähetetään Open-Meteolle sitä mukaa kuin kirjoitat. Mukana kulkee sovelluksen kieli.',
      },
      maps: {
        title: 'Kartat ja paikannimet',
        body: 'Apple tai Google saa tietää katsomasi kartta-alueen sekä sijainnin, jolle puhelin hakee nimen.',
      },
      address: {
        title: 'IP-osoite',
        body: 'Näkyy sovelluksen nimen ja version kanssa jokaiselle palvelulle, johon Kolme ottaa yhteyttä.',
      },
    },
    providers: 'Tietolähteet',
    licences: 'Lisenssit',
    derivedData:
      'Kolme laskee konsensuksen, hallan vaaran ja liukkauden näistä tiedoista. Ne eivät ole tuottajien omia ennusteita.',
    credits:
      'Sääsymbolit: Meteocons (MIT). Kuvakkeet: Lucide (ISC). Kirjasin: DM Sans (OFL). Rantaviivat: Natural Earth.',
    version: 'Kolme %{version}',
  },
});
