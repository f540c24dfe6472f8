<resources>
    <color name="brand">#17488F</color>
    <color name="control">@color/brand</color>
    <color name="page">#F3F6FA</color>
</resources>
