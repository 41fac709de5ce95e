/** The same for every way of writing one grade: "4000 psi" and "4,000 PSI", "M-25" and "m25", "M7,5" and "M7.5". */
export const gradeKey = (grade: string): string =>
  grade
    .toLowerCase()
    .replace(/[\s\-‐-―]/g, '')
    .replace(/(\d)[,.](?=\d{3}(?!\d))/g, '$1')
    .replace(/,/g, '.')
    .replace(/\.(?!\d)/g, '');
