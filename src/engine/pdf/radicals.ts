/** Pairs of a radical that Unicode does not decompose, and the character that fonts draw with the same glyph. */
const LOOKALIKES =
  '⺁厂⺇几⺊卜⺎兀⺐尢⺒巳⺓幺⺝月⺠民⺩王⺬示⺮竹⻁虎⻄西⻅见⻆角⻉贝⻋车⻑長⻓长⻔门⻗雨⻘青⻙韦⻚页⻛风⻜飞⻝食⻢马⻣骨⻤鬼⻥鱼⻦鸟⻧卤⻨麦⻩黄⻪黾⻫斉⻬齐⻭歯⻮齿⻯竜⻰龙⻱龜⻲亀';

export const isRadical = (code: number) => code >= 0x2e80 && code <= 0x2fd5;

/** PDF writers often store such a character as its radical. */
export function characterOfRadical(code: number): number {
  const radical = String.fromCharCode(code);
  const at = LOOKALIKES.indexOf(radical);
  return at < 0 ? radical.normalize('NFKC').charCodeAt(0) : LOOKALIKES.charCodeAt(at + 1);
}
