import bouquetWrap from '../../assets/illustrations/bouquet-wrap.svg';
import cardBack from '../../assets/illustrations/card-back.svg';
import coin from '../../assets/illustrations/coin.svg';
import customerBaker from '../../assets/illustrations/customer-baker.svg';
import customerCourier from '../../assets/illustrations/customer-courier.svg';
import customerGrandmother from '../../assets/illustrations/customer-grandmother.svg';
import customerNeighbor from '../../assets/illustrations/customer-neighbor.svg';
import customerPainter from '../../assets/illustrations/customer-painter.svg';
import customerStudent from '../../assets/illustrations/customer-student.svg';
import decorationCat from '../../assets/illustrations/decoration-cat.svg';
import decorationChime from '../../assets/illustrations/decoration-chime.svg';
import decorationJar from '../../assets/illustrations/decoration-jar.svg';
import decorationStar from '../../assets/illustrations/decoration-star.svg';
import flowerApricot from '../../assets/illustrations/flower-apricot.svg';
import flowerDaisy from '../../assets/illustrations/flower-daisy.svg';
import flowerLotus from '../../assets/illustrations/flower-lotus.svg';
import flowerOrchid from '../../assets/illustrations/flower-orchid.svg';
import flowerRose from '../../assets/illustrations/flower-rose.svg';
import flowerTulip from '../../assets/illustrations/flower-tulip.svg';
import gameBanner from '../../assets/illustrations/game-banner.svg';
import marketLanterns from '../../assets/illustrations/market-lanterns.svg';
import marketStall from '../../assets/illustrations/market-stall.svg';
import mood0 from '../../assets/illustrations/mood-0.svg';
import mood1 from '../../assets/illustrations/mood-1.svg';
import mood2 from '../../assets/illustrations/mood-2.svg';
import mood3 from '../../assets/illustrations/mood-3.svg';
import mood4 from '../../assets/illustrations/mood-4.svg';
import nightMarket from '../../assets/illustrations/night-market.svg';
import poster0 from '../../assets/illustrations/poster-0.svg';
import poster1 from '../../assets/illustrations/poster-1.svg';
import poster2 from '../../assets/illustrations/poster-2.svg';
import premiumLanterns from '../../assets/illustrations/premium-lanterns.svg';
import premium from '../../assets/illustrations/premium.svg';
import street from '../../assets/illustrations/street.svg';
import streetCelebrating from '../../assets/illustrations/street-celebrating.svg';
import tet from '../../assets/illustrations/tet.svg';

export const illustrationSources = {
  'bouquet-wrap': { source: bouquetWrap, width: 96, height: 104 },
  'card-back': { source: cardBack, width: 108, height: 176 },
  coin: { source: coin, width: 24, height: 24 },
  'customer-baker': { source: customerBaker, width: 120, height: 168 },
  'customer-courier': { source: customerCourier, width: 120, height: 168 },
  'customer-grandmother': { source: customerGrandmother, width: 120, height: 168 },
  'customer-neighbor': { source: customerNeighbor, width: 120, height: 168 },
  'customer-painter': { source: customerPainter, width: 120, height: 168 },
  'customer-student': { source: customerStudent, width: 120, height: 168 },
  'decoration-cat': { source: decorationCat, width: 48, height: 56 },
  'decoration-chime': { source: decorationChime, width: 48, height: 56 },
  'decoration-jar': { source: decorationJar, width: 48, height: 56 },
  'decoration-star': { source: decorationStar, width: 48, height: 56 },
  'flower-apricot': { source: flowerApricot, width: 40, height: 40 },
  'flower-daisy': { source: flowerDaisy, width: 40, height: 40 },
  'flower-lotus': { source: flowerLotus, width: 40, height: 40 },
  'flower-orchid': { source: flowerOrchid, width: 40, height: 40 },
  'flower-rose': { source: flowerRose, width: 40, height: 40 },
  'flower-tulip': { source: flowerTulip, width: 40, height: 40 },
  'game-banner': { source: gameBanner, width: 358, height: 168 },
  'market-lanterns': { source: marketLanterns, width: 390, height: 92 },
  'market-stall': { source: marketStall, width: 264, height: 304 },
  'mood-0': { source: mood0, width: 40, height: 40 },
  'mood-1': { source: mood1, width: 40, height: 40 },
  'mood-2': { source: mood2, width: 40, height: 40 },
  'mood-3': { source: mood3, width: 40, height: 40 },
  'mood-4': { source: mood4, width: 40, height: 40 },
  'night-market': { source: nightMarket, width: 390, height: 540 },
  'poster-0': { source: poster0, width: 72, height: 100 },
  'poster-1': { source: poster1, width: 72, height: 100 },
  'poster-2': { source: poster2, width: 72, height: 100 },
  premium: { source: premium, width: 390, height: 154 },
  'premium-lanterns': { source: premiumLanterns, width: 390, height: 58 },
  street: { source: street, width: 390, height: 260 },
  'street-celebrating': { source: streetCelebrating, width: 390, height: 260 },
  tet: { source: tet, width: 132, height: 96 },
};

export type IllustrationName = keyof typeof illustrationSources;
