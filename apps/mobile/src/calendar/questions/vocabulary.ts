// Regular expression sources and words, all folded by normalizeQuestion.
import type { HolidayKey } from '../holidays';

export const LUNAR_MARKER = 'am lich|lich am|lich ta|am|al|lunar';
export const SOLAR_MARKER = 'duong lich|lich duong|duong|dl|tay|solar|gregorian';
export const ANNIVERSARY_TERM =
  '(?:dam |ngay )?(?<!bao |may |bay )gio|ngay ky|(?:death )?anniversar(?:y|ies)|memorial(?: day)?';
export const CAN_CHI_TERM = 'can chi|(?:nam|tuoi)(?: la)?(?: con)? gi|nam bao nhieu|zodiac';
export const LEAP_TERM = 'nhuan|leap';
export const MONTH_LENGTH_TERM = 'du hay thieu|thieu hay du|thang (?:du|thieu)|co (?:ngay )?30';
export const HOLIDAY_TERM = 'ngay le|le gi|le nao|holidays?';
export const AUSPICIOUS_TERM = 'hoang dao|hac dao|tot|xau|lucky|auspicious';

/** Asks for a date or a duration. "bao nhiêu" alone could ask for an amount. */
export const TIME_QUESTION = [
  '(?:ngay|hom|bua|dem|thu|mung|mong|thang) (?:nao|may|bao nhieu|bn|gi)',
  '(?:bao nhieu|bn|may) (?:ngay|hom|bua|tuan)',
  '(?:khi|chung) nao|bao (?:gio|h|lau)|dem nguoc|con xa|sap toi|danh sach',
  'when|date|(?:what|which) day|how (?:long|many days)|until|till|countdown|upcoming',
].join('|');

export const RELATIVE_DAYS: [string, number][] = [
  ['hom kia', -2],
  ['hom qua|bua qua|hqua|yesterday', -1],
  ['ngay kia|ngay mot|(?:the )?day after tomorrow', 2],
  ['ngay mai|mai|tomorrow', 1],
  ['hom nay|bua nay|hnay|bay gio|(?<!thang |tuan )nay|today|now', 0],
];

/** From Monday. */
export const WEEKDAYS = [
  'thu (?:hai|2)|monday',
  'thu (?:ba|3)|tuesday',
  'thu (?:tu|4)|wednesday',
  '(?<!trung )thu (?:nam|5)|thursday',
  'thu (?:sau|6)|friday',
  'thu (?:bay|7)|saturday',
  'chu nhat|sunday',
];

export const RELATIVE_WEEKS: [string, number][] = [
  ['tuan truoc|last(?: week)?', -1],
  ['tuan sau|tuan toi|next(?: week)?', 1],
  ['tuan nay|nay|this(?: week)?', 0],
];

export const RELATIVE_YEARS: [string, number][] = [
  ['nam ngoai|nam truoc|last year', -1],
  ['nam sau(?! nam)|nam toi|sang nam|next year', 1],
  ['(?<!(?<!trung )thu )nam nay|this year', 0],
];

export const RELATIVE_MONTHS: [string, number][] = [
  ['thang truoc|last month', -1],
  ['thang sau|thang toi|next month', 1],
  ['thang nay|this month', 0],
];

/** A name that contains another name precedes it. */
export const HOLIDAY_NAMES: [string, HolidayKey][] = [
  ['giao thua|(?:30|ba muoi) tet|(?:tet|lunar new year) eve', 'tetEve'],
  ['(?:via )?than tai|god of wealth', 'godOfWealth'],
  ['(?:tet )?nguyen tieu|lantern festival', 'lanternFestival'],
  ['(?:tet )?han thuc|cold food', 'coldFood'],
  ['(?:gio to )?hung vuong|gio to(?! ho)|hung kings?', 'hungKings'],
  ['phat dan|vesak|buddha birthday', 'vesak'],
  ['(?:tet )?doan ngo', 'doanNgo'],
  ['vu lan', 'vuLan'],
  ['(?:tet |ram )?trung thu|mid autumn', 'midAutumn'],
  ['(?:tet )?(?:ong cong )?ong tao|tao quan|kitchen gods?', 'kitchenGods'],
  ['valentines?|tinh nhan', 'valentine'],
  ['phu nu viet nam|vietnamese women', 'vietnameseWomensDay'],
  ['quoc te phu nu|(?:international )?women', 'womensDay'],
  ['giai phong(?: mien nam)?|thong nhat|reunification', 'reunification'],
  ['(?:quoc te )?lao dong|labou?r day', 'labourDay'],
  ['(?:quoc te |tet )?thieu nhi|children', 'childrensDay'],
  ['quoc khanh|national day|independence day', 'nationalDay'],
  ['nha giao(?: viet nam)?|teachers?', 'teachersDay'],
  ['giang sinh|noel|christmas|xmas', 'christmas'],
  ['tet (?:tay|duong)|(?<!lunar )new year', 'newYear'],
  ['tet(?: nguyen dan| ta)?|lunar new year', 'tet'],
];

/** Neutral only together: "chi" alone is "spend", and "me" is also "mẹ". */
export const NEUTRAL_PHRASES = 'can chi|danh sach|(?:tell|show) me';

/** "ẩm" (humid) and "ấm" (warm), which fold to the lunar marker "âm". Matched before folding. */
export const MISLEADING_WORD_PATTERN = /[ẩấ]m/i;

/** Words that do not change what a calendar question asks. Any other word makes it uncertain. */
export const NEUTRAL_WORDS = new Set(
  `ngay hom bua dem thu tuan thang nam mung mong lich am al ta duong dl tay le la vao roi nham nhung
  nao may bao nhieu bn gi khi chung gio h lau con xa nua den toi sap gan nhat tiep theo nguoc co phai
  da chua khong ko k hong hay doi sang ra xem coi cho hoi biet giup gium minh tui em nha cua ai
  tuoi nhuan du thieu cung sinh vay v z the nhi nhe a ha oi ban chau what whats when
  which how many long is was it are does will be of in on to for until till left day days date
  month year lunar solar gregorian calendar convert next upcoming fall falls festival countdown zodiac
  animal leap holiday holidays my our please`.split(/\s+/)
);
