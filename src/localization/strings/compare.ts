import { defineStrings } from '../defineStrings';

export const compare = defineStrings({
  en: {
    title: 'Compare',
    today: 'Today, %{date}',
    differs: 'Differs',
    spokenDeviation: '%{value}, differs from the consensus',
    spokenHumidity: 'humidity %{value}',
    legend:
      'Each cell shows temperature, precipitation, wind and humidity. A value is highlighted when it is more than %{temperature}, %{precipitation} or %{wind} from the consensus.',
  },
  fi: {
    title: 'Vertailu',
    today: 'Tänään, %{date}',
    differs: 'Poikkeaa',
    spokenDeviation: '%{value}, poikkeaa konsensuksesta',
    spokenHumidity: 'kosteus %{value}',
    legend:
      'Jokaisessa solussa on lämpötila, sademäärä, tuuli ja kosteus. Arvo korostetaan, kun se poikkeaa konsensuksesta yli %{temperature}, %{precipitation} tai %{wind}.',
  },
});
