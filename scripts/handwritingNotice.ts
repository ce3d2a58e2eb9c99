/** The part of the notices that credits the data behind the handwriting reader's weights. */
export const HANDWRITING_NOTICE = `## Handwriting data

The handwriting reader's weights were trained on symbols from these sets. None of their strokes is included.

| Set | Credit | Copy used | Terms |
| --- | --- | --- | --- |
| UNIPEN train_r01_v07, sets 1a to 1d | International Unipen Foundation, 1999; Guyon, Schomaker, Plamondon, Liberman and Janet, ICPR 1994 | GreenCappuccino/train_r01_v07 at 552a4d44 | See below |
| Pen-Based Recognition of Handwritten Digits | Alpaydin and Alimoglu; UCI data set 81 | yangxikevinou/DigitSignature at 16f5add | CC BY 4.0, as others' notes give it |
| Detexify | Daniel Kirsch | kirel/detexify-next at 6831c81 | ODbL 1.0 |
| MathNote OCR | YonatanNemtsov | YonatanNemtsov/mathnote-ocr at a087b9d | Apache-2.0 |
| Omniglot, Latin and Greek | Lake, Salakhutdinov and Tenenbaum; copyright 2015 Brenden Lake | brendenlake/omniglot at 057f034 | MIT |
| Detypify | Copyright 2024 QuarticCat | QuarticCat/detypify-data at 67ed8d1 | MIT |

**Before the app is sold, its owner must add the UNIPEN logo to its documentation, or confirm that CC BY 4.0 applies.** The copy
is under CC BY 4.0, following Zenodo record 1195803, which was not seen. UNIPEN's older Conditions of Use allow training a
commercial recogniser, forbid commercial use of the strokes themselves and naming their writers, and ask for the logo, which
could not be obtained.

The weights contain information from the Detexify database, which is made available under the Open Database License
(https://opendatacommons.org/licenses/odbl/1-0/). The derived database that training read stays under that licence. It is made
as each set's file is: take that copy's rows (for Detexify, those that come from its database) for the symbols of school
mathematics, label them in LaTeX, scale each so that its longer side is 255 with y downwards, and simplify the points.

The CROHME expressions and UJI Pen Characters that docs/figures.md names were used to measure the reader, and not to train it.
`;
