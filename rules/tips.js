export const TIP_CATEGORIES = ['excursion', 'restaurant', 'beach', 'general'];
