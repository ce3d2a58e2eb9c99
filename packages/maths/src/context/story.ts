/** The words, by their first five letters, that problems of plain mathematics are put in. */
const PLAIN_WORDS = new Set(
  `about above absol accur after also ampli angle answe antid apply appro areas argan argum arith ascen avera axes axis
  base below betwe binom bisec both bound calcu carte cente centr chain chara circl class coeff commo compl compo compu
  condi conju conse const conti conve coord corre cosin criti cross cube cubic curve decim decre deduc defin degre deriv
  deter devia diago diame diffe direc dista diver divid divis does domai each eigen enclo equal equat estim evalu every
  exact expan expla expon expre facto fifth find finit first follo form forms formu four fourt fract from fully funct gener
  geome give given gives givin gradi graph great have hence horiz imagi inclu incre indep infin infle integ inter into
  inver large lengt level limit line linea lines local locus long macla magni marks matri maxim mean media meets metho midpo
  minim modul natur neare negat norma numbe obtai order origi other over parab paral param parti parts passe perpe place
  plane pleas point polar polyn posit possi power princ produ progr quadr quoti radia radiu range ratio real reaso regio
  respe resul revol right root roots rotat round rule same sampl scala secon seque serie show side sides signi simpl simps
  since sixth slope small solid solut solve squar stand state stati steps strip subst such sums tange taylo term terms than
  that their then theor there these third this three throu total trape trian turni twice under unit units using value varia
  vecto verte verti volum what when where wheth which whole whose with work worki write your zero`.split(
    /\s+/,
  ),
);
const MOST_OTHER_WORDS = 2;

/** It tells of boxes, tanks or journeys, so a word such as "volume" may not mean what it does in an exercise. */
export function isStory(prose: string): boolean {
  const words = prose.toLowerCase().match(/(?<!\\)\b[a-z]{4,}/g) ?? [];
  return new Set(words.filter((word) => !PLAIN_WORDS.has(word.slice(0, 5)))).size > MOST_OTHER_WORDS;
}

const MOST_WORDS = 12;

/** There is enough in the words for a rule to have missed some of it. */
export const isWordy = (prose: string): boolean => prose.split(/\s+/).length > MOST_WORDS || isStory(prose);
