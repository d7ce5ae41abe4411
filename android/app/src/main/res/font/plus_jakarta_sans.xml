<?xml version="1.0" encoding="utf-8"?>
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:fontStyle="normal" app:fontWeight="400" app:font="@font/plus_jakarta_sans_regular" />
    <font app:fontStyle="normal" app:fontWeight="600" app:font="@font/plus_jakarta_sans_semibold" />
    <font app:fontStyle="normal" app:fontWeight="700" app:font="@font/plus_jakarta_sans_bold" />
</font-family>
