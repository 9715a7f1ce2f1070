"""Words that cannot be part of a person's or a city's name.

Words that are also common names (Will, May, Bill, Mark, Day, Young) are deliberately absent.
"""

_COMMON_WORD_TEXT = """
    a about actually address after afternoon again ahead all alright already also am and another
    answer any anybody anyone anything anyway appointment are around as ask asking at back be
    because been before behind between business but by bye call called caller calling calls came
    can care certainly check comfortable corner cost could course did does doing dollars else
    electric evening ever everybody everyone excuse fine first for forget forgot friends from full
    get getting give giving go goes going goodbye got great guess had hang has have hear hello help
    her here hey hi him his hold home homeowner honestly house how huh husband i idea if in info
    information interested is it just kind know last later leave let like listen live located look
    looking ma'am maiden matter maybe me mean mind mine minute moment morning much my myself nah
    name named names near need never nevermind next no nobody none nope not nothing now number of
    off oh ok okay on one only or our out over owner panels pardon pass personal phone please
    prefer private probably question quote rather really remember rent repeat right roof said same
    say sec second she should sir skip solar somebody someone something sorry speak speaking spell
    spelled spelling spelt still stop sure talk tell telling than thank thanks that the their them
    then there they thing think this though to today tomorrow too totally us very wait want wanted
    wants was we well were what whatever when where which who why wife with wondering would wrong
    yeah yep yes yet your yup you across anonymous absolutely
    away bad boy busy connection gee geez good gosh hard important necessary okey ready seriously
    man dear honey hon dude bro sweetie sweetheart
    nice people put sounds tired under works wow
"""

COMMON_WORDS = frozenset(_COMMON_WORD_TEXT.split())
