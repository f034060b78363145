<resources>
    <color name="page">#18181B</color>
    <color name="accent">#FF7A59</color>
</resources>
