import { listNicheKeywords } from '../../nicheQuery.ts';

/** By TikTok category, the niche keywords that select it. */
const CATEGORY_KEYWORDS = {
  ACADEMIC_RESOURCES: 'study studying student school college university exam math teacher teaching',
  ART: 'art artist drawing painting illustration sketching watercolor calligraphy graphicdesign',
  AUTOMOTIVE: 'car automotive motorcycle truck detailing driving',
  BABY_CARE: 'baby newborn toddler pregnancy',
  BEAUTY: 'beauty makeup skincare cosmetic nail fragrance perfume',
  BUSINESS_AND_FINANCE:
    'business finance money investing budgeting marketing startup entrepreneur crypto realestate',
  CAREER_AND_PROFESSIONAL_GROWTH: 'career job resume interview leadership freelancing recruiting',
  COMEDY: 'comedy humor humour meme standup prank',
  COOKING: 'cooking recipe baking mealprep meal sourdough chef bbq',
  CRAFTING_AND_CREATIONS: 'craft crafting diy knitting crochet sewing pottery woodworking handmade',
  DANCE: 'dance dancing choreography ballet',
  DIARY_AND_VLOG: 'vlog vlogging lifestyle diary',
  DRINKS: 'drink coffee cafe tea cocktail wine beer',
  EXERCISE_AND_FITNESS:
    'fitness workout exercise gym yoga pilates running calisthenics bodybuilding strength crossfit',
  FAMILY: 'family parenting parent mom mum dad motherhood',
  FOOD: 'food foodie restaurant snack vegan dessert',
  GADGETS_AND_INNOVATION: 'tech technology gadget smartphone electronics robotics',
  GENERAL_TRAVEL: 'travel traveling travelling backpacking vanlife hotel tourism',
  HAIR_CARE: 'hair haircare hairstyle barber',
  HEALTH_AND_WELLNESS: 'health wellness nutrition mindfulness meditation selfcare sleep weightloss',
  HISTORY_AND_LITERATURE: 'book reading literature history poetry writing',
  HOME_AND_GARDEN: 'garden gardening plant houseplant decor interior renovation cleaning furniture',
  LEARNING_AND_DEVELOPMENT: 'learning education language selfimprovement motivation',
  MOVIES_AND_TV: 'movie film cinema tv anime',
  MUSIC: 'music singing guitar piano drum songwriting dj',
  OUTDOOR_RECREATION: 'outdoor hiking camping fishing climbing surfing kayaking',
  OUTFITS: 'fashion outfit streetwear thrifting wardrobe sneaker',
  PET_CARE_AND_ACCESSORIES: 'pet dog cat puppy kitten aquarium',
  PHOTOGRAPHY: 'photography photo photographer camera videography',
  PRODUCTIVITY_AND_EFFICIENCY: 'productivity journaling habit timemanagement',
  SCIENCE: 'science physics chemistry biology astronomy',
  SOFTWARE_AND_APPS: 'software app coding programming ai saas',
  SPORTS: 'sport football soccer basketball tennis golf cycling boxing swimming',
  VIDEO_GAMES: 'gaming gamer videogame esports minecraft',
};

export interface Category {
  name: string;
  /** The niche keyword that selected the category. */
  keyword: string;
}

const CATEGORIES_BY_KEYWORD = new Map<string, Category>(
  Object.entries(CATEGORY_KEYWORDS).flatMap(([name, keywords]) =>
    keywords.split(' ').map((keyword) => [keyword, { name, keyword }] as const),
  ),
);

/** The last known keyword decides, because it is usually the subject: "travel photography". */
export function findCategory(nicheWords: string[]): Category | undefined {
  return listNicheKeywords(nicheWords)
    .map((keyword) => CATEGORIES_BY_KEYWORD.get(keyword))
    .findLast(Boolean);
}
